import { Pressable, Text, View } from 'react-native';

export const Frame = ({ label, style, ...rest }) => (
  <Pressable
    role="button"
    aria-label={label}
    style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
    {...rest}
  />
);

/** The caller has already fitted the size to the user's text scale. */
export const Lines = ({ count, ...rest }) => (
  <Text allowFontScaling={false} numberOfLines={count} {...rest} />
);

export const Mark = View;
