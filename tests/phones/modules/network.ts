// After NativeNetworkingAndroid.js and NativeNetworkingIOS.js.
import type {Device} from '../device/Device';
import {EMITTER} from '../device/Native';

interface Request {
  method: string;
  url: string;
  body?: string;
}

/** Gives the requests that the app has tried. None is sent: each fails, as it would offline. */
export function network({native, system}: Device): Request[] {
  const requests: Request[] = [];

  native.provide('Networking', app => {
    function refuse(id: number, {method, url, data}) {
      requests.push({method, url, body: data?.string});
      app.emit('didCompleteNetworkResponse', [id, 'Offline', false]);
    }
    const sendRequest = {
      android: (method, url, id, _headers, data) =>
        refuse(id, {method, url, data}),
      ios(request, tellId) {
        const id = requests.length + 1;
        tellId(id);
        refuse(id, request);
      },
    }[system];
    return {plain: EMITTER, calls: {sendRequest, abortRequest() {}}};
  });
  return requests;
}
