import ArticleIcon from '@mui/icons-material/Article';
import BadgeIcon from '@mui/icons-material/Badge';
import DashboardIcon from '@mui/icons-material/Dashboard';
import DirectionsCarIcon from '@mui/icons-material/DirectionsCar';
import EventIcon from '@mui/icons-material/Event';
import FactCheckIcon from '@mui/icons-material/FactCheck';
import FeedbackIcon from '@mui/icons-material/Feedback';
import FlagIcon from '@mui/icons-material/Flag';
import HistoryIcon from '@mui/icons-material/History';
import PeopleIcon from '@mui/icons-material/People';
import PercentIcon from '@mui/icons-material/Percent';
import SellIcon from '@mui/icons-material/Sell';
import SettingsIcon from '@mui/icons-material/Settings';
import StorefrontIcon from '@mui/icons-material/Storefront';
import TuneIcon from '@mui/icons-material/Tune';
import UploadFileIcon from '@mui/icons-material/UploadFile';
import WorkspacePremiumIcon from '@mui/icons-material/WorkspacePremium';
import {Box, Typography, type SvgIcon} from '@mui/material';
import {Menu} from 'react-admin';
import type {Schemas} from '../../api/apiTypes';
import {colors} from '../../theme';
import {useWaitingCounts} from '../data/useWaitingCounts';

interface MenuEntry {
  path: string;
  label: string;
  Icon: typeof SvgIcon;
  countName?: keyof Schemas['StaffDashboard'];
}

const MENU_SECTIONS: Record<string, MenuEntry[]> = {
  Today: [
    {path: '/', label: 'Dashboard', Icon: DashboardIcon},
    {
      path: '/moderation',
      label: 'Moderation',
      Icon: FactCheckIcon,
      countName: 'pendingListingCount',
    },
    {
      path: '/reports',
      label: 'Reports',
      Icon: FlagIcon,
      countName: 'openReportCount',
    },
    {
      path: '/bookings',
      label: 'Test drives',
      Icon: EventIcon,
      countName: 'unansweredBookingCount',
    },
    {
      path: '/feedback',
      label: 'Feedback',
      Icon: FeedbackIcon,
      countName: 'unhandledFeedbackCount',
    },
  ],
  Content: [
    {path: '/brands', label: 'Brands', Icon: WorkspacePremiumIcon},
    {path: '/models', label: 'Models', Icon: DirectionsCarIcon},
    {path: '/variants', label: 'Variants', Icon: TuneIcon},
    {path: '/articles', label: 'Articles', Icon: ArticleIcon},
    {path: '/import', label: 'Import', Icon: UploadFileIcon},
  ],
  Marketplace: [
    {path: '/listings', label: 'Listings', Icon: SellIcon},
    {path: '/users', label: 'Users', Icon: PeopleIcon},
    {path: '/dealers', label: 'Dealers', Icon: StorefrontIcon},
  ],
  Administration: [
    {path: '/charge-rules', label: 'Taxes and fees', Icon: PercentIcon},
    {path: '/settings', label: 'Settings', Icon: SettingsIcon},
    {path: '/members', label: 'Staff', Icon: BadgeIcon},
    {path: '/audit-entries', label: 'Audit log', Icon: HistoryIcon},
  ],
};

export function EditorMenu() {
  const {data: counts} = useWaitingCounts();
  return (
    <Menu sx={{mt: 0, py: 0}}>
      {Object.entries(MENU_SECTIONS).flatMap(([heading, entries]) => [
        <Typography
          key={heading}
          variant="caption"
          component="div"
          sx={{
            color: colors.textOnNavy,
            opacity: 0.75,
            px: 2.5,
            pt: 1.5,
            pb: 0.5,
          }}>
          {heading}
        </Typography>,
        ...entries.map(({path, label, Icon, countName}) => (
          <Menu.Item key={path} to={path} leftIcon={<Icon fontSize="small" />}>
            <Box
              component="span"
              sx={{display: 'flex', justifyContent: 'space-between'}}>
              {label}
              <b>{(countName && counts?.[countName]) || null}</b>
            </Box>
          </Menu.Item>
        )),
      ])}
    </Menu>
  );
}
