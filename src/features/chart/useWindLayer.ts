import { useServices } from '../../hooks/useServices';

/** Gives the function that switches the chart's wind on or off. Off also deselects an import. */
export function useWindLayer(): (on: boolean) => void {
  const { settings, wind } = useServices();
  return (windOnChart) => {
    settings.update({ windOnChart });
    if (!windOnChart) wind.choice.setState({ id: null });
  };
}
