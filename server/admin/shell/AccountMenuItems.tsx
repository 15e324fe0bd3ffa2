import KeyIcon from '@mui/icons-material/KeyOutlined';
import LogoutIcon from '@mui/icons-material/LogoutOutlined';
import { ListItemIcon, ListItemText, MenuItem } from '@mui/material';
import { useLogout, useNotify, useUserMenu } from 'react-admin';
import { Link } from 'react-router-dom';

export function AccountMenuItems() {
  const userMenu = useUserMenu();
  const logout = useLogout();
  const notify = useNotify();

  function signOut(): void {
    logout(undefined, undefined, false).catch((error: Error) =>
      notify(`You are still signed in. ${error.message}`, { type: 'error' }),
    );
  }

  return (
    <>
      <MenuItem component={Link} to="/password" onClick={userMenu?.onClose}>
        <ListItemIcon>
          <KeyIcon fontSize="small" />
        </ListItemIcon>
        <ListItemText>Change password</ListItemText>
      </MenuItem>
      <MenuItem onClick={signOut}>
        <ListItemIcon>
          <LogoutIcon fontSize="small" />
        </ListItemIcon>
        <ListItemText>Sign out</ListItemText>
      </MenuItem>
    </>
  );
}
