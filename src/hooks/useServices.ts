import type {Services} from '../services/types';
import {useAppDispatch} from './store';

/** The store's own services, for calls whose results belong to one screen. */
export const useServices = (): Services =>
  useAppDispatch()((_, __, services) => services);
