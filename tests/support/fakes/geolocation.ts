import {bootPhone} from './phone';

/** react-native-geolocation-service's native module, and Android's permission prompt. */
export function fakeGeolocation(system) {
  const phone = {
    /** As the system words it: also "never_ask_again", "restricted" or "disabled". */
    answer: 'granted',
    errorCode: null,
    /** Android's question about switching location on has no timeout. */
    silent: false,
    asked: [],
    reads: [],
  };
  async function ask(what) {
    phone.asked.push(what);
    if (phone.answer instanceof Error) {
      throw phone.answer;
    }
    return phone.answer;
  }
  const {PermissionsAndroid} = bootPhone(system, {
    RNFusedLocation: {
      addListener() {},
      removeListeners() {},
      ...(system === 'ios' && {requestAuthorization: ask}),
      getCurrentPosition(options, found, failed) {
        phone.reads.push(options);
        if (phone.silent) {
          return;
        }
        const code = phone.answer === 'granted' ? phone.errorCode : 1;
        if (code === null) {
          found({coords: {latitude: 41.01, longitude: 28.98, accuracy: 2000}});
        } else {
          failed({code, message: ''});
        }
      },
    },
  });
  PermissionsAndroid.request = ask;
  return phone;
}
