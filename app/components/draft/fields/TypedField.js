import { memo } from 'react';
import TextField from '../../ui/TextField';

/** A field of `useTypedFields`. Its props are plain values, so only the one typed in redraws. */
function TypedField({ name, onType, ...rest }) {
  return <TextField autoCorrect={false} onChangeText={(text) => onType(name, text)} {...rest} />;
}

export default memo(TypedField);
