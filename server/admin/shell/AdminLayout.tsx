import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { AppBar, Layout, Menu, UserMenu } from 'react-admin';

import { AccountMenuItems } from './AccountMenuItems.tsx';
import { ExpiredSessionDialog } from './ExpiredSessionDialog.tsx';
import { Logo } from './Logo.tsx';
import { SessionProvider } from './session.tsx';

function AdminAppBar() {
  const userMenu = (
    <UserMenu>
      <AccountMenuItems />
    </UserMenu>
  );
  return (
    <AppBar userMenu={userMenu} alwaysOn>
      <Box sx={{ flex: 1, ml: 1 }}>
        <Logo />
      </Box>
    </AppBar>
  );
}

function AdminMenu() {
  return <Menu sx={{ mt: 3 }} aria-label="Sections" />;
}

export function AdminLayout({ children }: { children: ReactNode }) {
  return (
    <SessionProvider>
      <Layout appBar={AdminAppBar} menu={AdminMenu} appBarAlwaysOn>
        {children}
      </Layout>
      <ExpiredSessionDialog />
    </SessionProvider>
  );
}
