import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { resumePicking } from '../../store/photo';
import { discardOldCopies } from '../../util/picture';
import { useShowError } from '../common/useShowError';

/** Android may end the app while the camera is open. This carries on with the photo at launch. */
export default function PendingPhotoOpener() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showError = useShowError('photo');

  useEffect(() => {
    dispatch(resumePicking())
      .then((params) => params && navigation.navigate('PhotoImport', params))
      .catch(showError)
      .then(discardOldCopies)
      // They are only in the cache, and the next launch tries again.
      .catch(() => {});
  }, [dispatch, navigation, showError]);

  return null;
}
