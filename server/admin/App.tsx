import { QueryClient } from '@tanstack/react-query';
import { Admin, CustomRoutes, HttpError, Resource } from 'react-admin';
import { Route } from 'react-router-dom';

import { forecastResource } from './air/forecastResource.tsx';
import { alertResource } from './alerts/alertResource.tsx';
import { authProvider } from './api/authProvider.ts';
import { dataProvider } from './api/dataProvider.ts';
import { regionResource } from './region/regionResource.tsx';
import { DashboardPage } from './dashboard/DashboardPage.tsx';
import { feedbackResource } from './feedback/feedbackResource.tsx';
import { programResource } from './program/programResource.tsx';
import { lotResource } from './lots/lotResource.tsx';
import { newsResource } from './news/newsResource.tsx';
import { AdminLayout } from './shell/AdminLayout.tsx';
import { i18nProvider } from './shell/i18nProvider.ts';
import { SignInPage } from './shell/SignInPage.tsx';
import { darkTheme, lightTheme } from './shell/theme.ts';
import { auditResource } from './staff/auditResource.tsx';
import { ChangePasswordPage } from './staff/ChangePasswordPage.tsx';
import { staffResource } from './staff/staffResource.tsx';
import { vanpoolResource } from './vanpools/vanpoolResource.tsx';

function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient = error instanceof HttpError && (error.status === 0 || error.status >= 500);
  return isTransient && failureCount < 2;
}

const queryClient = new QueryClient({ defaultOptions: { queries: { retry: shouldRetry } } });

export function App() {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      layout={AdminLayout}
      dashboard={DashboardPage}
      loginPage={SignInPage}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
      requireAuth
      disableTelemetry
    >
      <Resource {...lotResource} />
      <Resource {...newsResource} />
      <Resource {...forecastResource} />
      <Resource {...vanpoolResource} />
      <Resource {...alertResource} />
      <Resource {...regionResource} />
      <Resource {...feedbackResource} />
      <Resource {...programResource} />
      <Resource {...staffResource} />
      <Resource {...auditResource} />
      <CustomRoutes>
        <Route path="/password" element={<ChangePasswordPage />} />
      </CustomRoutes>
    </Admin>
  );
}
