import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CarSearchParams } from '../utils/carSearch';
import type { EarlierStep } from '../utils/loans';

export type TabRoutes = Record<'Sell' | 'Service' | 'Chat' | 'Profile', undefined> & {
  Catalog: CarSearchParams | undefined;
};

/** Parameters stand in links, so they are strings, and never personal data. */
export type ScreenRoutes = {
  SignIn: undefined;
  CarDetails: { carId: string };
  HistoryReport: { carId: string; topic?: string };
  HistoryDesk: undefined;
  HistoryFile: { vin: string };
  HistoryEntry: { vin: string };
  Loan: { loanId: string };
  LoanStep: { loanId: string; step: EarlierStep };
  LoanSchedule: { loanId: string; offerId: string };
  LoanDetails: { loanId: string };
  Loans: undefined;
  Handovers: undefined;
  Programmes: undefined;
  Programme: { slug: string } | undefined;
  Garage: undefined;
  OwnedCar: { carId: string } | undefined;
  SellRequests: undefined;
  SellRequest: { requestId: string };
  Bookings: undefined;
  BookViewing: { carId: string };
  BookDiagnostic: { carId: string };
  BookService: { jobId: string };
  SellDesk: undefined;
  DeskSellRequest: { requestId: string };
  BookingDesk: undefined;
  Thread: { topic: string };
  ChatDesk: undefined;
  DeskThread: { threadId: string };
  Faq: undefined;
  NewTow: undefined;
  Tow: { towId: string };
  TowDesk: undefined;
  Restaurants: undefined;
  Lots: undefined;
  Lot: { lotId: string };
  LotDesk: undefined;
  OpenLot: { carId: string };
  Searches: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Staff: undefined;
  Stock: undefined;
  PublishCar: undefined;
  StockCar: { carId: string };
};

export type RootRoutes = ScreenRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;
