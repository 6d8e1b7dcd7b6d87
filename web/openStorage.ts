import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// A browser opens its database in another process, which can go on while the app's code loads.
// A failure here shows again in the app's own read.
createAsyncStorage('records')
  .getItem('profile')
  .catch(() => {});
