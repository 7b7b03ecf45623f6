import { QUIET_MODULES } from '@weekly-timetable/core/share/qrCode.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS } from '../../context/theme';
import Paper from './Paper';

export default function ShareCode({ code, size }) {
  const { t } = useTranslation();
  // The margin is part of the drawing, because a browser may darken a view's background.
  const margin = (size * QUIET_MODULES) / code.modules;
  return (
    <Paper
      accessible
      role="img"
      aria-label={t('share.codeLabel')}
      style={[styles.paper, { width: size, height: size }]}
    >
      <QRCode value={code.segments} ecl={code.level} size={size} quietZone={margin} />
    </Paper>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
  },
});
