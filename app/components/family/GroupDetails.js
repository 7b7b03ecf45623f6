import { MOST_MEMBERS, encodeInviteLink, isNewerFormat } from '@weekly-timetable/core';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/account/slice';
import { regenerateInvite, removeMember } from '../../store/family/membership';
import { selectIsOwner } from '../../store/family/selectors';
import { joinParts } from '../../util/joinParts';
import { APP_LINK_BASE, serverSettings } from '../../util/server';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import Text from '../ui/Text';
import CopyButton from './CopyButton';
import RecentChanges from './RecentChanges';
import SharedTimetables from './SharedTimetables';
import { useConfirm, useLeaveGroup } from './useConfirm';

export default function GroupDetails() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const leaving = useLeaveGroup();
  const { user, group } = useSelector(selectAccount);
  const isOwner = useSelector(selectIsOwner);
  if (!group) return null;
  const link = encodeInviteLink(group, { baseUrl: serverSettings.publicUrl ?? APP_LINK_BASE });
  const mustUpdate = (format) =>
    format && group.timetables.some((shared) => isNewerFormat(shared.format, format));

  return (
    <>
      <Text role="heading" size="display">
        {group.name}
      </Text>
      <SharedTimetables group={group} />
      <RecentChanges group={group} />
      <Section title={t('family.members', { number: group.members.length, most: MOST_MEMBERS })}>
        {group.members.map(({ uid, username, format }) => (
          <ListRow
            key={uid}
            icon={User}
            label={username}
            detail={joinParts(
              uid === group.ownerUid && t('family.owner'),
              uid === user.uid && t('family.you'),
              mustUpdate(format) && t('family.mustUpdate'),
            )}
          >
            {isOwner && uid !== user.uid ? (
              <IconButton
                icon={UserMinus}
                color="error"
                label={t('family.removeNamed', { name: username })}
                onPress={() => confirm('remove', removeMember(group, uid), { name: username })}
              />
            ) : null}
          </ListRow>
        ))}
      </Section>
      <Section title={t('family.invite.title')}>
        <View style={styles.invite}>
          <Text size="small" color="muted">
            {t('family.invite.hint')}
          </Text>
          <Text selectable size="caption" numberOfLines={2} testID="invite-link">
            {link}
          </Text>
          <CopyButton label={t('family.invite.copy')} text={link} />
          {isOwner ? (
            <Button
              kind="secondary"
              label={t('family.regenerate.action')}
              onPress={() => confirm('regenerate', regenerateInvite(group))}
            />
          ) : null}
        </View>
      </Section>
      <Button kind="danger" {...leaving} />
    </>
  );
}

const styles = StyleSheet.create({
  invite: { gap: 8, paddingTop: 4 },
});
