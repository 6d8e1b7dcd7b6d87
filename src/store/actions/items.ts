import {t} from '../../i18n';
import {formatSource} from '../../i18n/format';
import type {ContentItem} from '../../model/content';
import {keptToggled} from '../slices/kept';
import {uiChanged} from '../slices/ui';
import type {AppThunk} from '../types';
import {thisMoment} from './moment';

export const toggleKept =
  ({id}: ContentItem): AppThunk =>
  dispatch => {
    dispatch(keptToggled({id, on: dispatch(thisMoment()).today}));
  };

export const shareItem =
  (item: ContentItem): AppThunk<Promise<void>> =>
  async (dispatch, _, {sharing, log}) => {
    const parts = [
      item.arabic,
      item.transliteration,
      item.meaning,
      formatSource(item),
    ];
    try {
      if (
        (await sharing.share(parts.filter(Boolean).join('\n\n'))) === 'copied'
      ) {
        dispatch(uiChanged({toast: t('item.copied')}));
      }
    } catch (error) {
      log.error('sharing.item', error);
      dispatch(uiChanged({toast: t('item.shareFailed')}));
    }
  };
