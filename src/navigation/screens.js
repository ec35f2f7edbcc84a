import { AddUnitsScreen } from '../screens/AddUnitsScreen';
import { BuildingDetailsScreen } from '../screens/BuildingDetailsScreen';
import { BuildingPickerScreen } from '../screens/BuildingPickerScreen';
import { BuildingSetupScreen } from '../screens/BuildingSetupScreen';
import { DuesScreen } from '../screens/DuesScreen';
import { EditUnitScreen } from '../screens/EditUnitScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import { RecordPaymentScreen } from '../screens/RecordPaymentScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { UnitDirectoryScreen } from '../screens/UnitDirectoryScreen';
import { UnitScreen } from '../screens/UnitScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { Tabs } from './Tabs';

const FOR_USERS = {
  BuildingPicker: BuildingPickerScreen,
  BuildingSetup: BuildingSetupScreen,
};

const FOR_MEMBERS = {
  Tabs,
  Unit: UnitScreen,
};

const FOR_ADMINS = {
  AddUnits: AddUnitsScreen,
  BuildingDetails: BuildingDetailsScreen,
  Dues: DuesScreen,
  EditUnit: EditUnitScreen,
  RecordPayment: RecordPaymentScreen,
  UnitDirectory: UnitDirectoryScreen,
};

export const LINKED_SCREENS = Object.keys({ ...FOR_USERS, ...FOR_MEMBERS, ...FOR_ADMINS });

/** The screens that exist for this person now. The first is where they start. */
export function screensFor({ user, building }) {
  if (!user) return { SignIn: SignInScreen };
  if (!user.displayName) return { Welcome: WelcomeScreen };
  if (!building) return { ...FOR_USERS, OwnPreferences: PreferencesScreen };
  return { ...FOR_MEMBERS, ...(building.role === 'admin' && FOR_ADMINS), ...FOR_USERS };
}
