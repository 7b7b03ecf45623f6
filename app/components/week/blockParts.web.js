// Plain elements, since react-native-web's cost several times as much, and a week draws hundreds.
// Their fixed styles are in public/index.html.

export const Frame = ({ label, testID, onPress, ...rest }) => (
  <button
    type="button"
    className="block"
    aria-label={label}
    data-testid={testID}
    onClick={onPress}
    {...rest}
  />
);

export const Lines = ({ count, style, children }) => (
  <span
    dir="auto"
    style={{ ...style, lineHeight: `${style.lineHeight}px`, WebkitLineClamp: count }}
  >
    {children}
  </span>
);

export const Mark = ({ testID, style }) => <span data-testid={testID} style={style} />;
