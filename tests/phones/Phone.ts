import type {Setup} from './device/Device';
import {accessibility} from './modules/accessibility';
import {animated} from './modules/animated';
import {appearance} from './modules/appearance';
import {asyncStorage} from './modules/asyncStorage';
import {core} from './modules/core';
import {documentPicker} from './modules/documentPicker';
import {fileAccess} from './modules/fileAccess';
import {geolocation} from './modules/geolocation';
import {haptics} from './modules/haptics';
import {iap} from './modules/iap';
import {linking} from './modules/linking';
import {localize} from './modules/localize';
import {network} from './modules/network';
import {notifee} from './modules/notifee';
import {safeArea} from './modules/safeArea';
import {share} from './modules/share';
import {timePicker} from './modules/timePicker';
import {Touchscreen} from './Touchscreen';

/** A new phone with the app installed. The bench runs it on Hermes too, so it uses nothing of Node's. */
export class Phone extends Touchscreen {
  readonly accessibility = accessibility(this);
  readonly appearance = appearance(this);
  readonly files = fileAccess(this);
  readonly documents = documentPicker(this, this.files);
  readonly haptics = haptics(this);
  readonly links = linking(this);
  readonly locale = localize(this);
  readonly location = geolocation(this);
  readonly notifications = notifee(this);
  readonly requests = network(this);
  readonly shared = share(this);
  readonly storage = asyncStorage(this);
  readonly store = iap(this);
  readonly timePicker = timePicker(this);

  constructor(setup: Setup) {
    super(setup);
    [core, animated, safeArea].forEach(install => install(this));
  }
}
