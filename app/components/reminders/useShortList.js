import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';

const STEP = 40;

/** The first few of a list, and the button that shows more of it. */
export function useShortList(items, firstCount) {
  const { t } = useTranslation();
  const [added, setAdded] = useState(0);
  const count = firstCount + added;
  const moreButton =
    items.length > count ? (
      <Button
        kind="plain"
        compact
        label={t('reminders.showMore', { more: Math.min(STEP, items.length - count) })}
        onPress={() => setAdded(added + STEP)}
      />
    ) : null;
  return [items.slice(0, count), moreButton];
}
