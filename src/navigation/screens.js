import { viewerOf } from '@sullam/ledger';
import { AccountScreen } from '../screens/AccountScreen';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AddUnitsScreen } from '../screens/AddUnitsScreen';
import { BudgetScreen } from '../screens/BudgetScreen';
import { BuildingDetailsScreen } from '../screens/BuildingDetailsScreen';
import { BuildingPickerScreen } from '../screens/BuildingPickerScreen';
import { BuildingSetupScreen } from '../screens/BuildingSetupScreen';
import { ChangeFeeScreen } from '../screens/ChangeFeeScreen';
import { CashBookScreen } from '../screens/CashBookScreen';
import { CategoriesScreen } from '../screens/CategoriesScreen';
import { CheckReceiptScreen } from '../screens/CheckReceiptScreen';
import { CloseBooksScreen } from '../screens/CloseBooksScreen';
import { CollectionScreen } from '../screens/CollectionScreen';
import { CorrectDuesScreen } from '../screens/CorrectDuesScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DuesHistoryScreen } from '../screens/DuesHistoryScreen';
import { DuesMonthScreen } from '../screens/DuesMonthScreen';
import { DuesScreen } from '../screens/DuesScreen';
import { EditBudgetScreen } from '../screens/EditBudgetScreen';
import { EditCashAccountScreen } from '../screens/EditCashAccountScreen';
import { EditExpenseScreen } from '../screens/EditExpenseScreen';
import { EditIncomeScreen } from '../screens/EditIncomeScreen';
import { EditRuleScreen } from '../screens/EditRuleScreen';
import { EditUnitScreen } from '../screens/EditUnitScreen';
import { ExpenseScreen } from '../screens/ExpenseScreen';
import { FeePlanScreen } from '../screens/FeePlanScreen';
import { HandoverScreen } from '../screens/HandoverScreen';
import { GroupPostScreen } from '../screens/GroupPostScreen';
import { HouseholdsScreen } from '../screens/HouseholdsScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { InviteScreen } from '../screens/InviteScreen';
import { JoinScreen } from '../screens/JoinScreen';
import { MemberScreen } from '../screens/MemberScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { MeterBillScreen } from '../screens/MeterBillScreen';
import { MeterBillsScreen } from '../screens/MeterBillsScreen';
import { MeterReadingsScreen } from '../screens/MeterReadingsScreen';
import { NewCollectionScreen } from '../screens/NewCollectionScreen';
import { NewHandoverScreen } from '../screens/NewHandoverScreen';
import { NoticePreferencesScreen } from '../screens/NoticePreferencesScreen';
import { OutboxScreen } from '../screens/OutboxScreen';
import { PaymentBookScreen } from '../screens/PaymentBookScreen';
import { PaymentReviewScreen } from '../screens/PaymentReviewScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import { ReceiptQueueScreen } from '../screens/ReceiptQueueScreen';
import { ReceiptScreen } from '../screens/ReceiptScreen';
import { RecordExpenseScreen } from '../screens/RecordExpenseScreen';
import { RecordIncomeScreen } from '../screens/RecordIncomeScreen';
import { RecordPaymentScreen } from '../screens/RecordPaymentScreen';
import { RecurringScreen } from '../screens/RecurringScreen';
import { ReportEntriesScreen } from '../screens/ReportEntriesScreen';
import { RuleScreen } from '../screens/RuleScreen';
import { SubscriptionScreen } from '../screens/SubscriptionScreen';
import { UnitDirectoryScreen } from '../screens/UnitDirectoryScreen';
import { UnitGroupScreen } from '../screens/UnitGroupScreen';
import { UnitOrderScreen } from '../screens/UnitOrderScreen';
import { UnitScreen } from '../screens/UnitScreen';
import { UnitTypeScreen } from '../screens/UnitTypeScreen';
import { UsualBillsScreen } from '../screens/UsualBillsScreen';
import { VisibilityScreen } from '../screens/VisibilityScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { Tabs } from './Tabs';

const FOR_USERS = {
  BuildingPicker: BuildingPickerScreen,
  Account: AccountScreen,
  BuildingSetup: BuildingSetupScreen,
  DeleteAccount: DeleteAccountScreen,
  Inbox: InboxScreen,
  Join: JoinScreen,
  NoticePreferences: NoticePreferencesScreen,
  Outbox: OutboxScreen,
};

const FOR_MEMBERS = {
  Tabs,
  CheckReceipt: CheckReceiptScreen,
  Expense: ExpenseScreen,
  Handover: HandoverScreen,
  PaymentBook: PaymentBookScreen,
  Receipt: ReceiptScreen,
  RecordPayment: RecordPaymentScreen,
  Unit: UnitScreen,
};

const BY_CAPABILITY = {
  seeFund: { Collection: CollectionScreen },
  collectCash: { CashBook: CashBookScreen },
  seeReports: { ReportEntries: ReportEntriesScreen },
  readBooks: {
    Activity: ActivityScreen,
    Budget: BudgetScreen,
    CashBook: CashBookScreen,
    DuesHistory: DuesHistoryScreen,
    DuesMonth: DuesMonthScreen,
    FeePlan: FeePlanScreen,
    Households: HouseholdsScreen,
    MeterBill: MeterBillScreen,
    MeterBills: MeterBillsScreen,
    Recurring: RecurringScreen,
    Rule: RuleScreen,
  },
  keepBooks: {
    AddUnits: AddUnitsScreen,
    ChangeFee: ChangeFeeScreen,
    CloseBooks: CloseBooksScreen,
    CorrectDues: CorrectDuesScreen,
    Categories: CategoriesScreen,
    Dues: DuesScreen,
    EditBudget: EditBudgetScreen,
    EditCashAccount: EditCashAccountScreen,
    EditExpense: EditExpenseScreen,
    EditIncome: EditIncomeScreen,
    EditRule: EditRuleScreen,
    EditUnit: EditUnitScreen,
    GroupPost: GroupPostScreen,
    MeterReadings: MeterReadingsScreen,
    NewCollection: NewCollectionScreen,
    PaymentReview: PaymentReviewScreen,
    ReceiptQueue: ReceiptQueueScreen,
    RecordExpense: RecordExpenseScreen,
    RecordIncome: RecordIncomeScreen,
    UnitDirectory: UnitDirectoryScreen,
    UsualBills: UsualBillsScreen,
    UnitGroup: UnitGroupScreen,
    UnitOrder: UnitOrderScreen,
    UnitType: UnitTypeScreen,
  },
  manageMembers: {
    Invite: InviteScreen,
    Member: MemberScreen,
    Members: MembersScreen,
    NewHandover: NewHandoverScreen,
    Visibility: VisibilityScreen,
  },
  manageBuilding: {
    BuildingDetails: BuildingDetailsScreen,
    Subscription: SubscriptionScreen,
  },
};

const screensOf = (can) => ({
  ...FOR_MEMBERS,
  ...Object.fromEntries(
    Object.keys(BY_CAPABILITY)
      .filter(can)
      .flatMap((name) => Object.entries(BY_CAPABILITY[name])),
  ),
  ...FOR_USERS,
});

export const LINKED_SCREENS = Object.keys(screensOf(() => true));

/** The screens that exist for this person now. The first is where they start. */
export function screensFor({ user, building }) {
  if (!user.displayName) return { Welcome: WelcomeScreen };
  if (!building) return { ...FOR_USERS, OwnPreferences: PreferencesScreen };
  return screensOf(viewerOf(building, building).can);
}
