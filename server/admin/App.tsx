import { Admin, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router-dom';

import { forecastResource } from './air/forecastResource.tsx';
import { alertResource } from './alerts/alertResource.tsx';
import { authProvider } from './api/authProvider.ts';
import { dataProvider } from './api/dataProvider.ts';
import { queryClient } from './api/queryClient.ts';
import { DashboardPage } from './dashboard/DashboardPage.tsx';
import { feedbackResource } from './feedback/feedbackResource.tsx';
import { lotResource } from './lots/lotResource.tsx';
import { newsResource } from './news/newsResource.tsx';
import { programResource } from './program/programResource.tsx';
import { regionResource } from './region/regionResource.tsx';
import { AdminLayout } from './shell/AdminLayout.tsx';
import { i18nProvider } from './shell/i18nProvider.ts';
import { AccessDeniedPage, NotFoundPage } from './shell/NoticePage.tsx';
import { SignInPage } from './shell/SignInPage.tsx';
import { darkTheme, lightTheme } from './shell/theme.ts';
import { auditResource } from './staff/auditResource.tsx';
import { ChangePasswordPage } from './staff/ChangePasswordPage.tsx';
import { staffResource } from './staff/staffResource.tsx';
import { vanpoolResource } from './vanpools/vanpoolResource.tsx';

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
      catchAll={NotFoundPage}
      accessDenied={AccessDeniedPage}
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
      <Resource {...feedbackResource} />
      <Resource {...regionResource} />
      <Resource {...programResource} />
      <Resource {...staffResource} />
      <Resource {...auditResource} />
      <CustomRoutes>
        <Route path="/password" element={<ChangePasswordPage />} />
      </CustomRoutes>
    </Admin>
  );
}
