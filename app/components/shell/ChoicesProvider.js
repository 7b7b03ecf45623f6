import Check from 'lucide-react-native/icons/check';
import { useCallback, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { ChoicesContext } from '../../context/choices';
import { useTheme } from '../../context/theme';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import { useCloseOnNavigation } from '../common/useCloseOnNavigation';

/** Shows the sheet behind `useChoose`. */
export default function ChoicesProvider({ children }) {
  const { colors } = useTheme();
  const [question, setQuestion] = useState(null);
  const choose = useCallback((asked) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ ...asked, resolve, isOpen: true }));
  }, []);

  const finish = (value) => {
    setQuestion(null);
    question.resolve(value);
  };
  // iOS cannot present a picker or a share sheet until this sheet has gone, so the answer waits.
  const answer = (value) =>
    Platform.OS === 'ios' ? setQuestion({ ...question, isOpen: false, value }) : finish(value);
  useCloseOnNavigation(question?.isOpen, () => answer());

  return (
    <ChoicesContext.Provider value={choose}>
      {children}
      {question ? (
        <Sheet
          visible={question.isOpen}
          title={question.title}
          onClose={() => answer()}
          onDismiss={() => !question.isOpen && finish(question.value)}
          footer={
            question.confirmLabel ? (
              <Button label={question.confirmLabel} onPress={() => answer(true)} />
            ) : (
              question.cancelLabel && (
                <Button kind="secondary" label={question.cancelLabel} onPress={() => answer()} />
              )
            )
          }
        >
          {question.message ? <Text color="muted">{question.message}</Text> : null}
          {question.renderBody?.(answer)}
          <View>
            {question.options.map(({ value, danger, selected, ...row }, index) => (
              <ListRow
                key={index}
                color={danger ? 'error' : 'onBackground'}
                bold={selected}
                {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
                onPress={() => answer(value)}
                {...row}
              >
                {selected ? <Check size={22} color={colors.primary} /> : null}
              </ListRow>
            ))}
          </View>
        </Sheet>
      ) : null}
    </ChoicesContext.Provider>
  );
}
