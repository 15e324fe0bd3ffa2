import { alpha, createTheme, type Theme } from '@mui/material';
import type { MouseEvent } from 'react';

const TOKENS = {
  light: {
    primary: '#152D5E',
    onPrimary: '#FFFFFF',
    // Darker than the app's, to keep a 4.5:1 contrast on hovered rows and toggles.
    accent: '#1D4ED8',
    accentTint: '#EFF6FF',
    background: '#F8FAFC',
    card: '#FFFFFF',
    fill: '#F1F5F9',
    text: '#111827',
    mutedText: '#5B6472',
    border: '#E5E7EB',
    success: '#166534',
    warning: '#92400E',
    warningTint: '#FEF3C7',
    error: '#C81E1E',
  },
  dark: {
    primary: '#60A5FA',
    onPrimary: '#0B1320',
    accent: '#60A5FA',
    accentTint: '#172A4D',
    background: '#0B1320',
    card: '#1A2438',
    fill: '#243149',
    text: '#FFFFFF',
    mutedText: '#94A3B8',
    border: '#2E3B52',
    success: '#34D399',
    warning: '#FBBF24',
    warningTint: '#451A03',
    error: '#F87171',
  },
};

const INPUT_DEFAULTS = {
  defaultProps: { variant: 'outlined', margin: 'dense', size: 'small', fullWidth: true },
} as const;

/** The second click of a double click would repeat an action, or press the next step's button. */
function ignoreRepeatedClick(event: MouseEvent): void {
  if (event.detail > 1) {
    event.preventDefault();
    event.stopPropagation();
  }
}

function createAdminTheme(mode: 'light' | 'dark'): Theme {
  const tokens = TOKENS[mode];
  const border = `1px solid ${tokens.border}`;
  return createTheme({
    palette: {
      mode,
      primary: { main: tokens.primary, contrastText: tokens.onPrimary },
      secondary: { main: tokens.accent, contrastText: tokens.onPrimary },
      info: { main: tokens.accent },
      success: { main: tokens.success },
      warning: { main: tokens.warning },
      error: { main: tokens.error },
      background: { default: tokens.background, paper: tokens.card },
      text: { primary: tokens.text, secondary: tokens.mutedText },
      action: { hover: alpha(tokens.accent, 0.06), selected: tokens.accentTint },
      divider: tokens.border,
    },
    motion: { reducedMotion: 'system' },
    shape: { borderRadius: 12 },
    sidebar: { width: 232, closedWidth: 64 },
    typography: {
      fontFamily: 'Figtree, system-ui, sans-serif',
      h1: { fontSize: 28, fontWeight: 800, lineHeight: 1.25 },
      h2: { fontSize: 18, fontWeight: 700, lineHeight: 1.35 },
      h3: { fontSize: 16, fontWeight: 700, lineHeight: 1.35 },
      h6: { fontSize: 18, fontWeight: 700 },
      body1: { fontSize: 15 },
      button: { textTransform: 'none', fontWeight: 700 },
    },
    components: {
      // Keeps a focused field from scrolling under the fixed app bar.
      MuiCssBaseline: { styleOverrides: { html: { scrollPaddingTop: 96 } } },
      MuiTextField: INPUT_DEFAULTS,
      MuiFormControl: INPUT_DEFAULTS,
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiCard: {
        defaultProps: { elevation: 0 },
        styleOverrides: { root: { border, borderRadius: 16 } },
      },
      MuiButtonBase: {
        defaultProps: { disableRipple: true },
        styleOverrides: {
          root: {
            '&:active': { opacity: 0.8 },
            '&.Mui-focusVisible': { outline: `2px solid ${tokens.accent}`, outlineOffset: -2 },
            '&.MuiButton-root.Mui-focusVisible': { outlineOffset: 2 },
          },
        },
      },
      MuiButton: {
        defaultProps: { disableElevation: true, onClickCapture: ignoreRepeatedClick },
        styleOverrides: {
          root: {
            flexShrink: 0,
            minHeight: 40,
            paddingInline: 16,
            fontSize: 14,
            whiteSpace: 'nowrap',
          },
        },
      },
      MuiFormHelperText: { styleOverrides: { root: { marginBottom: 8 } } },
      MuiAlert: {
        styleOverrides: {
          root: { overflowWrap: 'anywhere', '&:has(.MuiAlert-action)': { alignItems: 'center' } },
          action: { flex: 'none', paddingTop: 0 },
          standard: ({ ownerState: { severity = 'success' }, theme }) => ({
            backgroundColor:
              severity === 'warning'
                ? tokens.warningTint
                : alpha(theme.palette[severity].main, 0.1),
          }),
        },
      },
      MuiDialogActions: { styleOverrides: { root: { padding: '8px 24px 20px' } } },
      MuiTabs: {
        defaultProps: {
          textColor: 'secondary',
          indicatorColor: 'secondary',
          variant: 'scrollable',
          scrollButtons: false,
        },
      },
      MuiChip: { styleOverrides: { root: { fontWeight: 600 } } },
      MuiOutlinedInput: { styleOverrides: { root: { backgroundColor: tokens.card } } },
      MuiTableCell: {
        styleOverrides: {
          root: { borderBottom: border },
          sizeSmall: { padding: '12px 16px' },
          head: { color: tokens.mutedText, fontSize: 13, fontWeight: 700, whiteSpace: 'nowrap' },
        },
      },
      MuiTableRow: { styleOverrides: { root: { '&:last-child td': { border: 0 } } } },
      MuiAppBar: {
        styleOverrides: {
          root: {
            background: tokens.card,
            color: tokens.text,
            borderBottom: border,
            boxShadow: 'none',
          },
        },
      },
      RaLayout: {
        styleOverrides: {
          root: {
            minWidth: 0,
            '& .RaLayout-content': {
              minWidth: 0,
              padding: '28px clamp(16px, 3vw, 28px) 48px',
              background: 'none',
            },
          },
        },
      },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            margin: '2px 8px',
            padding: '9px 12px',
            borderRadius: 12,
            fontWeight: 600,
            '& .RaMenuItemLink-icon': { color: 'inherit', minWidth: 36 },
            '&.RaMenuItemLink-active': { background: tokens.accentTint, color: tokens.accent },
          },
        },
      },
    },
  });
}

export const lightTheme = createAdminTheme('light');
export const darkTheme = createAdminTheme('dark');
