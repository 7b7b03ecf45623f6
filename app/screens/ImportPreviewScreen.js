import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import DraftPreview from '../components/draft/DraftPreview';
import { showWeek } from '../components/common/showWeek';
import UpdatePreview from '../components/share/UpdatePreview';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';
import {
  draftClosed,
  resumeDraft,
  selectDraft,
  selectHasUnstoredCorrections,
  selectPreview,
} from '../store/draft';
import { selectUpdate } from '../store/share';
import { useAskBeforeUnload } from '../util/leaving/useAskBeforeUnload';

export default function ImportPreviewScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const preview = useSelector(selectPreview);
  const update = useSelector(selectUpdate);
  useAskBeforeUnload(useSelector(selectHasUnstoredCorrections));

  useEffect(() => {
    dispatch(resumeDraft());
  }, [dispatch]);

  // The draft was discarded here, or finished in another tab.
  const isFocused = useIsFocused();
  const hadDraft = useRef(false);
  useEffect(() => {
    if (draft) hadDraft.current = true;
    else if (hadDraft.current && navigation.isFocused()) navigation.goBack();
  }, [draft, isFocused, navigation]);

  function leave() {
    dispatch(draftClosed(draft.id));
    showWeek(navigation);
  }

  if (update)
    return <UpdatePreview key={`${draft.id} ${update.timetable.id}`} draft={draft} {...update} />;
  if (draft?.timetables.length)
    return <DraftPreview key={draft.id} draft={draft} preview={preview} isCovered={!isFocused} />;
  // With no draft the screen is on its way out, after Save or Discard.
  return (
    <Screen title={t('draft.title')}>
      {draft ? (
        <EmptyState
          icon={FileQuestion}
          title={t('draft.empty.title')}
          message={t('draft.empty.message')}
        >
          <Button label={t('draft.empty.back')} onPress={leave} />
        </EmptyState>
      ) : null}
    </Screen>
  );
}
