import { StackActions, useNavigation } from '@react-navigation/native';

type TripLinks = {
  /** These two also work from a screen that a link opened with nothing behind it. */
  toLogbook(): void;
  toTrips(): void;
  toTrip(id: string): void;
  toChart(id: string): void;
};

export function useTripLinks(): TripLinks {
  const navigation = useNavigation();
  return {
    toLogbook: () => navigation.dispatch(StackActions.popTo('LogbookHome')),
    toTrips: () => navigation.dispatch(StackActions.popTo('Trips')),
    toTrip: (id) => navigation.navigate('Logbook', { screen: 'Trip', params: { id } }),
    toChart: (trip) => navigation.navigate('Chart', { trip }),
  };
}
