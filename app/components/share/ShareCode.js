import { QR_MASK, QUIET_MODULES } from '@weekly-timetable/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS } from '../../context/theme';

/** Black on white in every theme, since many scanners cannot read the reverse. */
export default function ShareCode({ code: { link, level, modules }, size }) {
  const { t } = useTranslation();
  // Given plain text, the encoder searches for runs of digits, which base64 does not have.
  const segments = useMemo(() => [{ data: link, mode: 'byte' }], [link]);
  // Eighths of a point keep the thousands of numbers in the path short.
  const drawnSize = (modules * Math.floor((8 * size) / (modules + 2 * QUIET_MODULES))) / 8;
  return (
    <View
      accessible
      role="img"
      aria-label={t('share.codeLabel')}
      style={[styles.paper, { width: size, height: size }]}
    >
      {/* `maskPattern` comes from our patch of the library. */}
      <QRCode value={segments} ecl={level} maskPattern={QR_MASK} size={drawnSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: 'white',
  },
});
