import { useTranslation } from 'react-i18next';
import Question from './Question';

/** What is wrong with the page as a whole, and the `ways` to mend it. */
export default function Warnings({ preview: { warnings, unused }, ways, isOpen }) {
  const { t } = useTranslation();
  const codes = new Set([...warnings, ...(unused.length ? ['unusedText'] : [])]);
  if (!codes.size) return null;
  const sentences = [...codes].map((code) => t([`draft.warning.${code}`, 'draft.warning.other']));
  return (
    <Question
      isOpen={isOpen}
      title={t('draft.warning.title')}
      message={[...new Set(sentences)].join(' ')}
      answers={ways.filter(Boolean)}
    />
  );
}
