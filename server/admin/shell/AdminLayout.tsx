import KeyIcon from '@mui/icons-material/KeyOutlined';
import { Box, ListItemIcon, ListItemText, MenuItem } from '@mui/material';
import type { ReactNode } from 'react';
import { AppBar, Layout, Logout, Menu, UserMenu, useUserMenu } from 'react-admin';
import { Link } from 'react-router-dom';

import { ExpiredSessionDialog } from './ExpiredSessionDialog.tsx';
import { Logo } from './Logo.tsx';
import { SessionProvider } from './session.tsx';

function AccountMenuItems() {
  const userMenu = useUserMenu();
  return (
    <>
      <MenuItem component={Link} to="/password" onClick={userMenu?.onClose}>
        <ListItemIcon>
          <KeyIcon fontSize="small" />
        </ListItemIcon>
        <ListItemText>Change password</ListItemText>
      </MenuItem>
      <Logout />
    </>
  );
}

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
      <Layout appBar={AdminAppBar} menu={AdminMenu}>
        {children}
      </Layout>
      <ExpiredSessionDialog />
    </SessionProvider>
  );
}
