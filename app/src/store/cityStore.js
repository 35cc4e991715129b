import { normalizeLine } from '@amikina/rules/text';
import { useEffect, useState } from 'react';
import { createJSONStorage, persist } from 'zustand/middleware';
import { searchCities } from '../services/citiesApi';
import { defineCachedList } from './cachedList';
import { defineStore } from './defineStore';

export const CITY_SEARCH_DEBOUNCE_MS = 200;
const MAX_RECENT_CITY_COUNT = 5;

const useCityResults = defineCachedList({
  name: 'cities',
  fetchPage: (client, { key }) => searchCities(client, key),
});

const removeDuplicates = cities => [
  ...new Map(cities.map(city => [city.id, city])).values(),
];

export const useRecentCities = defineStore(session =>
  persist(
    set => ({
      cities: [],
      rememberCity: city =>
        set(state => ({
          cities: removeDuplicates([city, ...state.cities]).slice(
            0,
            MAX_RECENT_CITY_COUNT,
          ),
        })),
    }),
    {
      name: 'recentCities',
      version: 1,
      storage: createJSONStorage(() => session.cache),
    },
  ),
);

const foldName = name =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const useDebouncedValue = (value, delayMs) => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
};

/**
 * Searches cities on the server. Until its answer arrives, and while offline,
 * the result is drawn from her recent choices and the cached lists. An empty
 * `text` gives her recent choices and, with `suggestsLargest`, the largest cities.
 */
export const useCitySearch = (text, { suggestsLargest }) => {
  const query = normalizeLine(text).toLowerCase();
  const debouncedQuery = useDebouncedValue(query, CITY_SEARCH_DEBOUNCE_MS);
  const recentCities = useRecentCities(state => state.cities);
  const largest = useCityResults('');
  const results = useCityResults(debouncedQuery);

  if (!query && !suggestsLargest) {
    return { cities: recentCities, isIdle: true };
  }

  const isCurrent = query === debouncedQuery;
  const hasAnswer = isCurrent && results.hasData;
  const knownMatches = removeDuplicates([
    ...recentCities,
    ...results.items,
    ...largest.items,
  ]).filter(city => foldName(city.name).startsWith(foldName(query)));

  return {
    cities: hasAnswer && query ? results.items : knownMatches,
    hasAnswer,
    error: isCurrent && !hasAnswer ? results.error : null,
    refresh: results.refresh,
  };
};
