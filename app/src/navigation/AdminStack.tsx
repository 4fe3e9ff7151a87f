import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { GUARDED_SCREEN } from '../hooks/useBackGuard';
import { AdminLock } from '../screens/admin/AdminLock';
import { AdminsScreen } from '../screens/admin/admins/AdminsScreen';
import { NewAdminScreen } from '../screens/admin/admins/NewAdminScreen';
import { PasswordScreen } from '../screens/admin/admins/PasswordScreen';
import { AttentionScreen } from '../screens/admin/attention/AttentionScreen';
import { ChangesScreen } from '../screens/admin/changes/ChangesScreen';
import { EmailsScreen } from '../screens/admin/emails/EmailsScreen';
import { ClosedDatesScreen } from '../screens/admin/hours/ClosedDatesScreen';
import { OpeningHoursScreen } from '../screens/admin/hours/OpeningHoursScreen';
import { ChooseStoresScreen } from '../screens/admin/many/ChooseStoresScreen';
import { ManyDatesScreen } from '../screens/admin/many/ManyDatesScreen';
import { ManyHoursScreen } from '../screens/admin/many/ManyHoursScreen';
import { ManyStoresScreen } from '../screens/admin/many/ManyStoresScreen';
import { ImportScreen } from '../screens/admin/import/ImportScreen';
import { OfficeProvider } from '../screens/admin/OfficeProvider';
import { ExportScreen } from '../screens/admin/records/ExportScreen';
import { RecordsScreen } from '../screens/admin/records/RecordsScreen';
import { ReportScreen } from '../screens/admin/records/ReportScreen';
import { UnitHistoryScreen } from '../screens/admin/records/UnitHistoryScreen';
import { VisitDetailScreen } from '../screens/admin/records/VisitDetailScreen';
import { ScoresScreen } from '../screens/admin/scores/ScoresScreen';
import { ChainSetupScreen } from '../screens/admin/setup/ChainSetupScreen';
import { TaskFormScreen } from '../screens/admin/setup/TaskFormScreen';
import { StoreTasksScreen } from '../screens/admin/setup/StoreTasksScreen';
import { UnitFormScreen } from '../screens/admin/setup/UnitFormScreen';
import { StoreUnitsScreen } from '../screens/admin/setup/StoreUnitsScreen';
import { StoreFormScreen } from '../screens/admin/stores/StoreFormScreen';
import { StoreScreen } from '../screens/admin/stores/StoreScreen';
import { StoresScreen } from '../screens/admin/stores/StoresScreen';
import { TabletsScreen } from '../screens/admin/tablets/TabletsScreen';
import { FindVisitorScreen } from '../screens/admin/visitors/FindVisitorScreen';
import type { AdminRoutes } from './adminRoutes';
import { ScreenBack } from './ScreenBack';

const Stack = createNativeStackNavigator<AdminRoutes>();

export default function AdminStack(): ReactElement {
  return (
    <AdminLock>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <OfficeProvider front={state.routes[state.index]}>{children}</OfficeProvider>}
        screenLayout={({ route, children }) => (
          <>
            {route.name !== 'Stores' && <ScreenBack />}
            {children}
          </>
        )}
      >
        <Stack.Screen name="Stores" component={StoresScreen} />
        <Stack.Screen name="Attention" component={AttentionScreen} />
        <Stack.Screen name="StoreForm" component={StoreFormScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="Store" component={StoreScreen} />
        <Stack.Screen name="OpeningHours" component={OpeningHoursScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="ClosedDates" component={ClosedDatesScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="Units" component={StoreUnitsScreen} />
        <Stack.Screen name="UnitForm" component={UnitFormScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="Tasks" component={StoreTasksScreen} />
        <Stack.Screen name="TaskForm" component={TaskFormScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="ChooseStores" component={ChooseStoresScreen} />
        <Stack.Screen name="ManyStores" component={ManyStoresScreen} />
        <Stack.Screen name="ManyHours" component={ManyHoursScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="ManyDates" component={ManyDatesScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="Records" component={RecordsScreen} />
        <Stack.Screen name="UnitHistory" component={UnitHistoryScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
        <Stack.Screen name="FindVisitor" component={FindVisitorScreen} />
        <Stack.Screen name="Scores" component={ScoresScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ChainSetup" component={ChainSetupScreen} />
        <Stack.Screen name="Changes" component={ChangesScreen} />
        <Stack.Screen name="Tablets" component={TabletsScreen} />
        <Stack.Screen name="Admins" component={AdminsScreen} />
        <Stack.Screen name="NewAdmin" component={NewAdminScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="Password" component={PasswordScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="Emails" component={EmailsScreen} options={GUARDED_SCREEN} />
        <Stack.Screen name="Import" component={ImportScreen} options={GUARDED_SCREEN} />
      </Stack.Navigator>
    </AdminLock>
  );
}
