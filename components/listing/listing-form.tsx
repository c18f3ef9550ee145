import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ComponentType } from "react";
import { useForm, useFormState, type FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ContactStep from "@/components/listing/contact-step";
import EnergyStep from "@/components/listing/energy-step";
import MediaStep from "@/components/listing/media-step";
import OfferStep from "@/components/listing/offer-step";
import type { ListingStepProps } from "@/components/listing/step-props";
import { StepForm } from "@/components/ui/step-form";
import { updateBuilding } from "@/database/buildings";
import { listFloors } from "@/database/floors";
import { findLatestContact, findListing, saveListing } from "@/database/listings";
import type { Building } from "@/database/schema/buildings";
import { LISTING_STEPS, type ListingStep } from "@/domain/listing/listing";
import {
  createListingFormValues,
  createListingSchema,
  type ListingFormValues,
  type ListingInput,
} from "@/domain/listing/listing-form";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";

interface ListingFormProps {
  building: Building;
  initialStep: ListingStep;
}

const STEP_COMPONENTS: Record<ListingStep, ComponentType<ListingStepProps>> = {
  offer: OfferStep,
  media: MediaStep,
  energy: EnergyStep,
  contact: ContactStep,
};

/** Saves after every step, so that the user can stop and continue later. */
export default function ListingForm({ building, initialStep }: ListingFormProps) {
  const { t } = useTranslation();
  const { database, haptics } = useServices();
  const { currency } = useSettings();
  const formatters = useFormatters();
  const savedListing = useDatabaseQuery(findListing, building.id);
  const latestContact = useDatabaseQuery(findLatestContact);
  const floorIds = useDatabaseQuery(listFloors, building.id).map((floor) => floor.id);
  const [stepIndex, setStepIndex] = useState(LISTING_STEPS.indexOf(initialStep));
  const [isStepBusy, setIsStepBusy] = useState(false);
  const initialInput = {
    ...(savedListing ?? { floorIds, ...latestContact }),
    yearBuilt: building.yearBuilt,
  };
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(createListingSchema(t, formatters)),
    defaultValues: createListingFormValues(initialInput, currency, formatters),
  });
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  function saveInput({ yearBuilt, ...listing }: ListingInput): void {
    database.transaction((transaction) => {
      saveListing(transaction, building.id, listing);
      updateBuilding(transaction, building.id, { yearBuilt });
    });
  }

  const [saveAndAdvance] = useAction((input: ListingInput) => {
    saveInput(input);
    reset(getValues());
    setStepIndex(stepIndex + 1);
  });
  const [saveAndClose] = useAction((input: ListingInput) => {
    saveInput(input);
    haptics.playEffect("save");
    leaveScreen();
  });

  function showInvalidStep(errors: FieldErrors<ListingFormValues>): void {
    setStepIndex(LISTING_STEPS.findIndex((candidate) => candidate in errors));
  }

  const step = LISTING_STEPS[stepIndex];
  const StepFields = STEP_COMPONENTS[step];
  const isLastStep = stepIndex === LISTING_STEPS.length - 1;
  const isBusy = isLeaving || isStepBusy;
  const submitAndClose = handleSubmit(saveAndClose, showInvalidStep);
  return (
    <StepForm
      title={t(`listing.steps.${step}`)}
      subject={t("listing.title")}
      stepIndex={stepIndex}
      stepCount={LISTING_STEPS.length}
      actions={[
        {
          icon: "checkmark",
          label: t("listing.saveAndClose"),
          disabled: isBusy,
          onPress: submitAndClose,
        },
      ]}
      nextLabel={isLastStep ? t("common.save") : undefined}
      isBusy={isBusy}
      onBack={() => setStepIndex(stepIndex - 1)}
      onNext={isLastStep ? submitAndClose : handleSubmit(saveAndAdvance, showInvalidStep)}
    >
      <View className="gap-6 pt-1">
        <StepFields control={control} building={building} onBusyChange={setIsStepBusy} />
      </View>
    </StepForm>
  );
}
