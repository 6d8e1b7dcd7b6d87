import type {City} from '../../model/prayers';
import {selectLacksEuropeCalendar} from '../selectors/prayer';
import {cityChosen} from '../slices/profile';
import type {AppThunk} from '../types';

/** The calendar is offered when the move is what brings it into question. */
export const chooseCity =
  (city: City): AppThunk<{offerEuropeCalendar: boolean}> =>
  (dispatch, getState) => {
    const declined = selectLacksEuropeCalendar(getState());
    dispatch(cityChosen(city));
    return {
      offerEuropeCalendar: !declined && selectLacksEuropeCalendar(getState()),
    };
  };
