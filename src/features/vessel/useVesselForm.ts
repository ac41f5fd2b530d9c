import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { withTyped } from '../../lib/records/edits';
import { useSchemaForm } from '../../ui';
import { fromFormValues, toFormValues, vesselFormSchema, type VesselValues } from './vesselForm';

export type VesselForm = {
  control: Control<VesselValues>;
  unsaved: boolean;
  /** Shows the errors instead, if there are any. */
  save: (onSaved: () => void) => void;
};

/** `setUpFuel` opens it with the fuel calculation switched on. */
export function useVesselForm(setUpFuel = false): VesselForm {
  const { ownVessel, fuel } = useServices();
  const [opened] = useState(ownVessel.state.getState().vessel);
  const form = useSchemaForm(vesselFormSchema, toFormValues(opened, setUpFuel));
  return {
    control: form.control,
    unsaved: form.formState.isDirty,
    save: (onSaved) =>
      void form.handleSubmit((values) => {
        const { vessel, levelL } = fromFormValues(values);
        ownVessel.save(withTyped(ownVessel.state.getState().vessel, opened, vessel));
        if (levelL !== undefined) fuel.setFirstLevel(levelL);
        onSaved();
      })(),
  };
}
