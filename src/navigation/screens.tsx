import type { ComponentType, ReactNode } from 'react';

import { AddChildScreen } from '@/screens/children/AddChildScreen';
import { DraftAllergyScreen } from '@/screens/children/DraftAllergyScreen';
import { DuplicateChildrenScreen } from '@/screens/children/DuplicateChildrenScreen';
import { EditAllergyScreen } from '@/screens/children/EditAllergyScreen';
import { EditChildScreen } from '@/screens/children/EditChildScreen';
import { ClinicReportScreen } from '@/screens/clinic/ClinicReportScreen';
import { ClinicVisitScreen } from '@/screens/clinic/ClinicVisitScreen';
import { EditAppointmentScreen } from '@/screens/clinic/EditAppointmentScreen';
import { EditClinicQuestionScreen } from '@/screens/clinic/EditClinicQuestionScreen';
import { EditTestResultScreen } from '@/screens/clinic/EditTestResultScreen';
import { DiaryScreen } from '@/screens/diary/DiaryScreen';
import { EditReactionScreen } from '@/screens/diary/EditReactionScreen';
import { ReactionScreen } from '@/screens/diary/ReactionScreen';
import { AdrenalineTimerScreen } from '@/screens/emergency/AdrenalineTimerScreen';
import { ContactsScreen } from '@/screens/emergency/ContactsScreen';
import { EditContactScreen } from '@/screens/emergency/EditContactScreen';
import { EditDeviceInstructionsScreen } from '@/screens/emergency/EditDeviceInstructionsScreen';
import { EditEmergencyNumberScreen } from '@/screens/emergency/EditEmergencyNumberScreen';
import { EditPlanDetailsScreen } from '@/screens/emergency/EditPlanDetailsScreen';
import { EditPlanScreen } from '@/screens/emergency/EditPlanScreen';
import { EditPlanStepsScreen } from '@/screens/emergency/EditPlanStepsScreen';
import { EmergencyPlanScreen } from '@/screens/emergency/EmergencyPlanScreen';
import { FullScreenPlanScreen } from '@/screens/emergency/FullScreenPlanScreen';
import { CarerSheetScreen } from '@/screens/handover/CarerSheetScreen';
import { ChefCardScreen } from '@/screens/handover/ChefCardScreen';
import { FullScreenChefCardScreen } from '@/screens/handover/FullScreenChefCardScreen';
import { OutAndAboutScreen } from '@/screens/handover/OutAndAboutScreen';
import { PartyMessageScreen } from '@/screens/handover/PartyMessageScreen';
import { TranslatedPlanScreen } from '@/screens/handover/TranslatedPlanScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { EditCaregiverNameScreen } from '@/screens/medicines/EditCaregiverNameScreen';
import { EditDoseLogScreen } from '@/screens/medicines/EditDoseLogScreen';
import { EditMedicineScreen } from '@/screens/medicines/EditMedicineScreen';
import { MedicineScreen } from '@/screens/medicines/MedicineScreen';
import { MedicinesScreen } from '@/screens/medicines/MedicinesScreen';
import { ReplaceMedicineScreen } from '@/screens/medicines/ReplaceMedicineScreen';
import { EditOitDoseScreen } from '@/screens/oit/EditOitDoseScreen';
import { EditOitPlanScreen } from '@/screens/oit/EditOitPlanScreen';
import { EditOitPrescriptionScreen } from '@/screens/oit/EditOitPrescriptionScreen';
import { OitPlanScreen } from '@/screens/oit/OitPlanScreen';
import { OitPlansScreen } from '@/screens/oit/OitPlansScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { PhotoScreen } from '@/screens/photos/PhotoScreen';
import { EditProductScreen } from '@/screens/products/EditProductScreen';
import { OurFoodsScreen } from '@/screens/products/OurFoodsScreen';
import { ProductScreen } from '@/screens/products/ProductScreen';
import { EditFamilySubstituteScreen } from '@/screens/recipes/EditFamilySubstituteScreen';
import { EditRecipeDraftScreen } from '@/screens/recipes/EditRecipeDraftScreen';
import { EditSavedRecipeScreen } from '@/screens/recipes/EditSavedRecipeScreen';
import { LadderRecipeScreen } from '@/screens/recipes/LadderRecipeScreen';
import { SavedRecipeScreen } from '@/screens/recipes/SavedRecipeScreen';
import { SavedRecipesScreen } from '@/screens/recipes/SavedRecipesScreen';
import { SwapInputScreen } from '@/screens/recipes/SwapInputScreen';
import { SwapResultScreen } from '@/screens/recipes/SwapResultScreen';
import type { RouteName, ScreenProps } from '@/screens/routes';
import { BarcodeEntryScreen } from '@/screens/scanner/BarcodeEntryScreen';
import { PackLabelScreen } from '@/screens/scanner/PackLabelScreen';
import { ScanHistoryScreen } from '@/screens/scanner/ScanHistoryScreen';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';
import { ScanResultScreen } from '@/screens/scanner/ScanResultScreen';
import { AllergenReferenceScreen } from '@/screens/settings/AllergenReferenceScreen';
import { CommonAllergensScreen } from '@/screens/settings/CommonAllergensScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { LicenseScreen } from '@/screens/settings/LicenseScreen';
import { LicensesScreen } from '@/screens/settings/LicensesScreen';
import { PrivacyPolicyScreen } from '@/screens/settings/PrivacyPolicyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { BackupScreen } from '@/screens/sync/BackupScreen';
import { ConflictsScreen } from '@/screens/sync/ConflictsScreen';
import { RecentlyDeletedScreen } from '@/screens/sync/RecentlyDeletedScreen';
import { RestoreScreen } from '@/screens/sync/RestoreScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import { AllergenHistoryScreen } from '@/screens/trials/AllergenHistoryScreen';
import { EditFoodTrialScreen } from '@/screens/trials/EditFoodTrialScreen';
import { EditLadderStepScreen } from '@/screens/trials/EditLadderStepScreen';
import { EditTrialEntryScreen } from '@/screens/trials/EditTrialEntryScreen';
import { FirstTasteScreen } from '@/screens/trials/FirstTasteScreen';
import { FoodTrialsScreen } from '@/screens/trials/FoodTrialsScreen';
import { IntroductionScreen } from '@/screens/trials/IntroductionScreen';
import { LadderScreen } from '@/screens/trials/LadderScreen';
import { PauseLadderStepScreen } from '@/screens/trials/PauseLadderStepScreen';

import { Stack } from './stack';

/** `AppNavigator` decides when each group is available. `family` requires at least one child. */
type ScreenGroup = 'welcome' | 'family' | 'newChild' | 'sync' | 'unrestricted';

interface ScreenDefinition<TName extends RouteName> {
  /** A function, so that the screen's module is evaluated when the screen first opens. */
  getComponent: () => ComponentType<ScreenProps<TName>>;
  /** Defaults to `family`. */
  group?: ScreenGroup;
}

/** Has one entry for each route in `RouteParams`. A group's first entry is its initial route. */
const SCREENS: { [TName in RouteName]: ScreenDefinition<TName> } = {
  Home: { getComponent: () => HomeScreen },

  Welcome: { getComponent: () => WelcomeScreen, group: 'welcome' },

  AddChild: { getComponent: () => AddChildScreen, group: 'newChild' },
  DraftAllergy: { getComponent: () => DraftAllergyScreen, group: 'newChild' },
  DuplicateChildren: { getComponent: () => DuplicateChildrenScreen },
  EditChild: { getComponent: () => EditChildScreen },
  EditAllergy: { getComponent: () => EditAllergyScreen },

  SwapInput: { getComponent: () => SwapInputScreen },
  SwapResult: { getComponent: () => SwapResultScreen },
  EditRecipeDraft: { getComponent: () => EditRecipeDraftScreen },
  SavedRecipes: { getComponent: () => SavedRecipesScreen },
  SavedRecipe: { getComponent: () => SavedRecipeScreen },
  LadderRecipe: { getComponent: () => LadderRecipeScreen },
  EditFamilySubstitute: { getComponent: () => EditFamilySubstituteScreen },
  EditSavedRecipe: { getComponent: () => EditSavedRecipeScreen },

  Scanner: { getComponent: () => ScannerScreen },
  BarcodeEntry: { getComponent: () => BarcodeEntryScreen },
  PackLabel: { getComponent: () => PackLabelScreen },
  ScanResult: { getComponent: () => ScanResultScreen },
  ScanHistory: { getComponent: () => ScanHistoryScreen },
  OurFoods: { getComponent: () => OurFoodsScreen },
  Product: { getComponent: () => ProductScreen },
  EditProduct: { getComponent: () => EditProductScreen },

  EmergencyPlan: { getComponent: () => EmergencyPlanScreen },
  FullScreenPlan: { getComponent: () => FullScreenPlanScreen },
  AdrenalineTimer: { getComponent: () => AdrenalineTimerScreen },
  EditPlan: { getComponent: () => EditPlanScreen },
  EditDeviceInstructions: { getComponent: () => EditDeviceInstructionsScreen },
  EditPlanSteps: { getComponent: () => EditPlanStepsScreen },
  EditPlanDetails: { getComponent: () => EditPlanDetailsScreen },
  EditEmergencyNumber: { getComponent: () => EditEmergencyNumberScreen },
  Contacts: { getComponent: () => ContactsScreen },
  EditContact: { getComponent: () => EditContactScreen },

  OutAndAbout: { getComponent: () => OutAndAboutScreen },
  CarerSheet: { getComponent: () => CarerSheetScreen },
  PartyMessage: { getComponent: () => PartyMessageScreen },
  ChefCard: { getComponent: () => ChefCardScreen },
  FullScreenChefCard: { getComponent: () => FullScreenChefCardScreen },
  TranslatedPlan: { getComponent: () => TranslatedPlanScreen },

  Diary: { getComponent: () => DiaryScreen },
  Reaction: { getComponent: () => ReactionScreen },
  EditReaction: { getComponent: () => EditReactionScreen },
  ClinicVisit: { getComponent: () => ClinicVisitScreen },
  EditAppointment: { getComponent: () => EditAppointmentScreen },
  EditClinicQuestion: { getComponent: () => EditClinicQuestionScreen },
  EditTestResult: { getComponent: () => EditTestResultScreen },
  ClinicReport: { getComponent: () => ClinicReportScreen },

  Medicines: { getComponent: () => MedicinesScreen },
  Medicine: { getComponent: () => MedicineScreen },
  EditMedicine: { getComponent: () => EditMedicineScreen },
  ReplaceMedicine: { getComponent: () => ReplaceMedicineScreen },
  EditCaregiverName: { getComponent: () => EditCaregiverNameScreen },
  EditDoseLog: { getComponent: () => EditDoseLogScreen },

  FoodTrials: { getComponent: () => FoodTrialsScreen },
  AllergenHistory: { getComponent: () => AllergenHistoryScreen },
  FirstTaste: { getComponent: () => FirstTasteScreen },
  EditFoodTrial: { getComponent: () => EditFoodTrialScreen },
  Introduction: { getComponent: () => IntroductionScreen },
  EditTrialEntry: { getComponent: () => EditTrialEntryScreen },
  Ladder: { getComponent: () => LadderScreen },
  EditLadderStep: { getComponent: () => EditLadderStepScreen },
  PauseLadderStep: { getComponent: () => PauseLadderStepScreen },

  OitPlans: { getComponent: () => OitPlansScreen },
  OitPlan: { getComponent: () => OitPlanScreen },
  EditOitPlan: { getComponent: () => EditOitPlanScreen },
  EditOitPrescription: { getComponent: () => EditOitPrescriptionScreen },
  EditOitDose: { getComponent: () => EditOitDoseScreen },

  Photo: { getComponent: () => PhotoScreen },

  Sync: { getComponent: () => SyncScreen, group: 'sync' },
  Backup: { getComponent: () => BackupScreen, group: 'sync' },
  Restore: { getComponent: () => RestoreScreen, group: 'sync' },
  Conflicts: { getComponent: () => ConflictsScreen, group: 'sync' },
  RecentlyDeleted: { getComponent: () => RecentlyDeletedScreen, group: 'sync' },

  Settings: { getComponent: () => SettingsScreen },
  CommonAllergens: { getComponent: () => CommonAllergensScreen },
  AllergenReference: { getComponent: () => AllergenReferenceScreen },
  PrivacyPolicy: { getComponent: () => PrivacyPolicyScreen, group: 'unrestricted' },
  Credits: { getComponent: () => CreditsScreen },
  Licenses: { getComponent: () => LicensesScreen },
  License: { getComponent: () => LicenseScreen },
};

export function renderScreens(group: ScreenGroup): ReactNode {
  return (Object.keys(SCREENS) as RouteName[])
    .filter(name => (SCREENS[name].group ?? 'family') === group)
    .map(name => (
      <Stack.Screen
        key={name}
        name={name}
        getComponent={SCREENS[name].getComponent as () => ComponentType}
      />
    ));
}
