import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { removeEntries, type TripDraft } from '@/stores';
import { TRIP_OPEN_TEXT, UserFacingError } from '@/utils/apiError';
import { logError } from '@/utils/logError';
import { goHome } from '@/utils/navigation';
import { findDueTimeError } from '@/utils/openTrip';
import {
  buildEmptyForm,
  buildTripFormSchema,
  convertFormToPlan,
  type TripFormValues,
} from '@/utils/tripForm';

import { type ApiForm, showFieldErrors, useApiForm } from './useApiForm';
import { useContacts } from './useContacts';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useTripCommand } from './useTripCommand';
import { useOpenTrip } from './useTrips';

interface TripPlanForm {
  tripId: string;
  form: ApiForm<TripFormValues>;
  clearForm(): void;
  savePlan(): Promise<void>;
  startTrip(): Promise<void>;
  validatePlan(onValid: (values: TripFormValues) => void): Promise<void>;
}

/** Returns a function that opens Plan trip with `values`. `tripId` names a saved plan to edit. */
export function useOpenPlanner(): (values: TripFormValues, tripId?: string) => void {
  const { adapters, stores } = useServices();
  return (values, tripId = adapters.device.createUuid()) => {
    void stores.tripDraft
      .updateValue(() => ({ tripId, values }))
      .catch(logError)
      .then(() => router.push({ pathname: '/trips/plan', params: { id: tripId } }));
  };
}

/** The form starts from the stored draft and saves every change to it. */
export function useTripPlanForm(requestedTripId: string | undefined): TripPlanForm {
  const { adapters, stores, clock, api, cache } = useServices();
  const toast = useToast();
  const openTrip = useOpenTrip();

  const [{ tripId, values: initialValues }] = useState((): TripDraft => {
    const draft = stores.tripDraft.getState();
    const emptyValues = buildEmptyForm(clock.getNow());
    if (draft && draft.tripId === requestedTripId) return draft;
    // A new trip resumes an unsaved draft, but never an abandoned edit of a saved plan.
    const isResumable = draft && !cache.getCurrentTrips()?.some((trip) => trip.id === draft.tripId);
    const values = isResumable ? draft.values : emptyValues;
    const due_at = findDueTimeError(values.due_at, clock.getNow())
      ? emptyValues.due_at
      : values.due_at;
    return { tripId: adapters.device.createUuid(), values: { ...values, due_at } };
  });
  const [schema] = useState(() => buildTripFormSchema(() => clock.getNow()));
  const form = useApiForm(schema, initialValues);
  const command = useTripCommand(tripId);

  const { subscribe, getValues, setValue } = form;
  const links = useContacts().data?.accepted;
  useEffect(() => {
    if (!links) return;
    // A repeated trip can name someone who is no longer a contact. An only contact is preselected.
    const linkedIds = links.map((link) => link.profile_id);
    const chosenIds =
      linkedIds.length === 1
        ? linkedIds
        : getValues('contact_ids').filter((id) => linkedIds.includes(id));
    setValue('contact_ids', chosenIds, { shouldValidate: chosenIds.length > 0 });
  }, [links, getValues, setValue]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          stores.tripDraft.updateValue(() => ({ tripId, values })).catch(logError),
      }),
    [subscribe, stores, tripId],
  );

  async function closePlanner(): Promise<void> {
    await stores.tripDraft.updateValue(() => null).catch(logError);
    goHome();
  }

  const savePlan = form.buildSubmitHandler(async (values) => {
    await cache.storeTrip(await api.trips.savePlan(convertFormToPlan(tripId, values)));
    toast.showWarning('Plan saved, but not started. Start it while you still have signal.');
    await closePlanner();
  }, toast.showError);

  const startTrip = form.buildSubmitHandler(async (values) => {
    if (openTrip && !openTrip.isEndQueued) throw new UserFacingError(TRIP_OPEN_TEXT);
    const outcome = await command.mutateAsync({
      kind: 'start',
      plan: convertFormToPlan(tripId, values),
    });
    if (outcome.status === 'rejected') {
      await removeEntries(stores.rejections, [outcome.rejection]);
      showFieldErrors(form, outcome.rejection.fields);
      throw new UserFacingError(outcome.rejection.reason);
    }
    await closePlanner();
    router.push('/trips/active');
    if (
      values.share_location &&
      stores.device.getState().locationAccess?.permission === 'undetermined'
    ) {
      router.push('/location-access');
    }
  }, toast.showError);

  /** The form is long, so the field with the error may be out of view. */
  async function submitAndReportErrors(submitForm: () => Promise<void>): Promise<void> {
    const firstIssue = schema.safeParse(getValues()).error?.issues[0];
    if (firstIssue) toast.showError(new UserFacingError(firstIssue.message));
    await submitForm();
  }

  return {
    tripId,
    form,
    clearForm: () =>
      form.reset({ ...buildEmptyForm(clock.getNow()), contact_ids: getValues('contact_ids') }),
    savePlan: () => submitAndReportErrors(savePlan),
    startTrip: () => submitAndReportErrors(startTrip),
    validatePlan: (onValid) => submitAndReportErrors(form.handleSubmit(onValid)),
  };
}
