import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../context/ConnectionContext';
import type {Topic} from '../services/cache/topics';
import {useChange} from './useChange';

const showsPlaces: Topic[] = ['places', 'overview'];

export const usePlaces = () =>
  useQuery({queryKey: ['places'], queryFn: useBackend().places.list});

export const useAddPlace = () =>
  useChange(useBackend().places.add, showsPlaces);

export const useChangePlace = () =>
  useChange(useBackend().places.change, showsPlaces);

export const useOrderPlaces = () =>
  useChange(useBackend().places.order, showsPlaces);
