import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { loadedOnSight, type Preloadable } from '../utils/loadedOnSight';
import type { Entry } from './entries';
import type { ScreenProps, ScreenRoutes, TabProps, TabRoutes } from './types';

export const tabs: { [Name in keyof TabRoutes]?: Entry<TabProps<Name>> } = {
  Catalog: {
    path: 'catalog',
    access: 'guest',
    title: 'shell.tabs.Catalog',
    // The app opens on it, so it is drawn in the first pass.
    component: CatalogScreen,
    leadsTo: ['CarDetails'],
  },
  Sell: {
    path: 'sell',
    access: 'user',
    title: 'shell.tabs.Sell',
    pitch: 'selling.promise',
    component: loadedOnSight(
      async () => (await import('../screens/selling/ValuationScreen')).ValuationScreen,
    ),
  },
  Service: {
    path: 'service',
    access: 'guest',
    title: 'shell.tabs.Service',
    component: loadedOnSight(
      async () => (await import('../screens/bookings/ServiceScreen')).ServiceScreen,
    ),
  },
  Chat: {
    path: 'chat',
    access: 'user',
    title: 'shell.tabs.Chat',
    pitch: 'chat.promise',
    component: loadedOnSight(
      async () => (await import('../screens/chat/TopicsScreen')).TopicsScreen,
    ),
  },
  Profile: {
    path: 'profile',
    access: 'guest',
    title: 'shell.tabs.Profile',
    component: loadedOnSight(
      async () => (await import('../screens/profile/ProfileScreen')).ProfileScreen,
    ),
  },
};

export const screens: {
  [Name in keyof ScreenRoutes]: Entry<ScreenProps<Name>> & { component: Preloadable };
} = {
  SignIn: {
    path: 'sign-in',
    access: 'guest',
    title: 'auth.heading',
    component: loadedOnSight(
      async () => (await import('../screens/auth/SignInScreen')).SignInScreen,
    ),
  },
  CarDetails: {
    path: 'cars/:carId',
    access: 'guest',
    title: 'catalog.details',
    header: false,
    component: loadedOnSight(
      async () => (await import('../screens/catalog/CarDetailsScreen')).CarDetailsScreen,
    ),
    leadsTo: ['HistoryReport', 'Loan'],
  },
  HistoryReport: {
    path: 'cars/:carId/history',
    access: 'guest',
    title: 'history.reportTitle',
    component: loadedOnSight(
      async () => (await import('../screens/history/HistoryReportScreen')).HistoryReportScreen,
    ),
  },
  Loan: {
    path: 'loans/:loanId/apply',
    access: 'user',
    title: 'loan.title',
    component: loadedOnSight(async () => (await import('../screens/loan/LoanScreen')).LoanScreen),
  },
  LoanStep: {
    path: 'loans/:loanId/apply/:step',
    access: 'user',
    title: 'loan.title',
    component: loadedOnSight(
      async () => (await import('../screens/loan/LoanStepScreen')).LoanStepScreen,
    ),
  },
  LoanSchedule: {
    path: 'loans/:loanId/offers/:offerId',
    access: 'user',
    title: 'loan.schedule.title',
    component: loadedOnSight(
      async () => (await import('../screens/loan/LoanScheduleScreen')).LoanScheduleScreen,
    ),
  },
  LoanDetails: {
    path: 'loans/:loanId',
    access: 'user',
    title: 'loan.details.title',
    component: loadedOnSight(
      async () => (await import('../screens/loan/LoanDetailsScreen')).LoanDetailsScreen,
    ),
  },
  Loans: {
    path: 'loans',
    access: 'user',
    title: 'loan.list.title',
    component: loadedOnSight(async () => (await import('../screens/loan/LoansScreen')).LoansScreen),
  },
  Handovers: {
    path: 'staff/handovers',
    access: 'staff',
    title: 'lending.handovers.title',
    component: loadedOnSight(
      async () => (await import('../screens/staff/HandoversScreen')).HandoversScreen,
    ),
  },
  Programmes: {
    path: 'staff/programmes',
    access: 'staff',
    title: 'lending.programmes.title',
    component: loadedOnSight(
      async () => (await import('../screens/staff/ProgrammesScreen')).ProgrammesScreen,
    ),
  },
  Programme: {
    path: 'staff/programme',
    access: 'staff',
    title: 'lending.programmes.one',
    component: loadedOnSight(
      async () => (await import('../screens/staff/ProgrammeScreen')).ProgrammeScreen,
    ),
  },
  HistoryDesk: {
    path: 'staff/history',
    access: 'staff',
    title: 'historyDesk.title',
    component: loadedOnSight(
      async () => (await import('../screens/history/HistoryDeskScreen')).HistoryDeskScreen,
    ),
  },
  HistoryFile: {
    path: 'staff/history/:vin',
    access: 'staff',
    title: 'historyDesk.fileTitle',
    component: loadedOnSight(
      async () => (await import('../screens/history/HistoryFileScreen')).HistoryFileScreen,
    ),
  },
  HistoryEntry: {
    path: 'staff/history/:vin/new',
    access: 'staff',
    title: 'historyDesk.add',
    component: loadedOnSight(
      async () => (await import('../screens/history/HistoryEntryScreen')).HistoryEntryScreen,
    ),
  },
  Garage: {
    path: 'garage',
    access: 'user',
    title: 'garage.title',
    component: loadedOnSight(
      async () => (await import('../screens/garage/GarageScreen')).GarageScreen,
    ),
  },
  OwnedCar: {
    path: 'garage/car',
    access: 'user',
    title: 'garage.car',
    component: loadedOnSight(
      async () => (await import('../screens/garage/OwnedCarScreen')).OwnedCarScreen,
    ),
  },
  SellRequests: {
    path: 'sell/requests',
    access: 'user',
    title: 'selling.listTitle',
    component: loadedOnSight(
      async () => (await import('../screens/selling/SellRequestsScreen')).SellRequestsScreen,
    ),
  },
  SellRequest: {
    path: 'sell/requests/:requestId',
    access: 'user',
    title: 'selling.request',
    component: loadedOnSight(
      async () => (await import('../screens/selling/SellRequestScreen')).SellRequestScreen,
    ),
  },
  Bookings: {
    path: 'bookings',
    access: 'user',
    title: 'bookings.mine',
    component: loadedOnSight(
      async () => (await import('../screens/bookings/BookingsScreen')).BookingsScreen,
    ),
  },
  BookViewing: {
    path: 'cars/:carId/viewing',
    access: 'user',
    title: 'bookings.viewingTitle',
    component: loadedOnSight(
      async () => (await import('../screens/bookings/BookViewingScreen')).BookViewingScreen,
    ),
  },
  BookDiagnostic: {
    path: 'garage/:carId/diagnostic',
    access: 'user',
    title: 'bookings.diagnosticTitle',
    component: loadedOnSight(
      async () => (await import('../screens/bookings/BookDiagnosticScreen')).BookDiagnosticScreen,
    ),
  },
  BookService: {
    path: 'service/jobs/:jobId',
    access: 'user',
    title: 'bookings.serviceTitle',
    component: loadedOnSight(
      async () => (await import('../screens/bookings/BookServiceScreen')).BookServiceScreen,
    ),
  },
  SellDesk: {
    path: 'staff/sell-requests',
    access: 'staff',
    title: 'selling.desk.title',
    component: loadedOnSight(
      async () => (await import('../screens/selling/SellDeskScreen')).SellDeskScreen,
    ),
  },
  DeskSellRequest: {
    path: 'staff/sell-requests/:requestId',
    access: 'staff',
    title: 'selling.request',
    component: loadedOnSight(
      async () => (await import('../screens/selling/DeskSellRequestScreen')).DeskSellRequestScreen,
    ),
  },
  BookingDesk: {
    path: 'staff/bookings',
    access: 'staff',
    title: 'bookings.desk.title',
    component: loadedOnSight(
      async () => (await import('../screens/bookings/BookingDeskScreen')).BookingDeskScreen,
    ),
  },
  Thread: {
    path: 'chat/:topic',
    access: 'user',
    title: 'shell.tabs.Chat',
    component: loadedOnSight(
      async () => (await import('../screens/chat/ThreadScreen')).ThreadScreen,
    ),
  },
  ChatDesk: {
    path: 'staff/chats',
    access: 'staff',
    title: 'chat.desk.title',
    component: loadedOnSight(
      async () => (await import('../screens/chat/ChatDeskScreen')).ChatDeskScreen,
    ),
  },
  DeskThread: {
    path: 'staff/chats/:threadId',
    access: 'staff',
    title: 'shell.tabs.Chat',
    component: loadedOnSight(
      async () => (await import('../screens/chat/DeskThreadScreen')).DeskThreadScreen,
    ),
  },
  Faq: {
    path: 'faq',
    access: 'guest',
    title: 'faq.title',
    component: loadedOnSight(async () => (await import('../screens/faq/FaqScreen')).FaqScreen),
  },
  NewTow: {
    path: 'road/tow',
    access: 'user',
    title: 'road.tow.title',
    component: loadedOnSight(
      async () => (await import('../screens/road/NewTowScreen')).NewTowScreen,
    ),
  },
  Tow: {
    path: 'road/tows/:towId',
    access: 'user',
    title: 'road.tow.request',
    component: loadedOnSight(async () => (await import('../screens/road/TowScreen')).TowScreen),
  },
  TowDesk: {
    path: 'staff/tows',
    access: 'staff',
    title: 'road.desk.title',
    component: loadedOnSight(
      async () => (await import('../screens/road/TowDeskScreen')).TowDeskScreen,
    ),
  },
  Restaurants: {
    path: 'road/restaurants',
    access: 'guest',
    title: 'road.restaurants.title',
    component: loadedOnSight(
      async () => (await import('../screens/road/RestaurantsScreen')).RestaurantsScreen,
    ),
  },
  Lots: {
    path: 'lots',
    access: 'user',
    title: 'auctions.title',
    component: loadedOnSight(
      async () => (await import('../screens/auctions/LotsScreen')).LotsScreen,
    ),
  },
  Lot: {
    path: 'lots/:lotId',
    access: 'user',
    title: 'auctions.lot',
    component: loadedOnSight(async () => (await import('../screens/auctions/LotScreen')).LotScreen),
  },
  LotDesk: {
    path: 'staff/lots',
    access: 'staff',
    title: 'auctions.title',
    component: loadedOnSight(
      async () => (await import('../screens/auctions/LotDeskScreen')).LotDeskScreen,
    ),
  },
  OpenLot: {
    path: 'staff/stock/:carId/lot',
    access: 'staff',
    title: 'auctions.open.title',
    component: loadedOnSight(
      async () => (await import('../screens/auctions/OpenLotScreen')).OpenLotScreen,
    ),
  },
  Searches: {
    path: 'profile/searches',
    access: 'user',
    title: 'searches.title',
    component: loadedOnSight(
      async () => (await import('../screens/searches/SearchesScreen')).SearchesScreen,
    ),
  },
  EditProfile: {
    path: 'profile/edit',
    access: 'user',
    title: 'profile.details',
    component: loadedOnSight(
      async () => (await import('../screens/profile/EditProfileScreen')).EditProfileScreen,
    ),
  },
  NotificationSettings: {
    path: 'profile/notifications',
    access: 'user',
    title: 'notifications.title',
    component: loadedOnSight(
      async () =>
        (await import('../screens/notifications/NotificationSettingsScreen'))
          .NotificationSettingsScreen,
    ),
  },
  Staff: {
    path: 'staff',
    access: 'staff',
    title: 'profile.staffMode',
    component: loadedOnSight(
      async () => (await import('../screens/staff/StaffScreen')).StaffScreen,
    ),
  },
  Stock: {
    path: 'staff/stock',
    access: 'staff',
    title: 'stock.title',
    component: loadedOnSight(
      async () => (await import('../screens/staff/StockScreen')).StockScreen,
    ),
  },
  PublishCar: {
    path: 'staff/stock/new',
    access: 'staff',
    title: 'stock.publishCar',
    component: loadedOnSight(
      async () => (await import('../screens/staff/StockCarScreen')).PublishCarScreen,
    ),
  },
  StockCar: {
    path: 'staff/stock/:carId',
    access: 'staff',
    title: 'stock.editCar',
    component: loadedOnSight(
      async () => (await import('../screens/staff/StockCarScreen')).StockCarScreen,
    ),
  },
};
