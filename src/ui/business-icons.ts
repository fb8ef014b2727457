import airlineIcon from '@iconify-icons/material-symbols/flight';
import bankIcon from '@iconify-icons/material-symbols/account-balance-rounded';
import courierIcon from '@iconify-icons/material-symbols/local-shipping-rounded';
import entertainmentIcon from '@iconify-icons/material-symbols/movie-rounded';
import foodIcon from '@iconify-icons/material-symbols/restaurant-rounded';
import governmentIcon from '@iconify-icons/material-symbols/assured-workload-rounded';
import healthIcon from '@iconify-icons/material-symbols/medical-services-rounded';
import insuranceIcon from '@iconify-icons/material-symbols/health-and-safety-rounded';
import investmentIcon from '@iconify-icons/material-symbols/trending-up-rounded';
import onlineServiceIcon from '@iconify-icons/material-symbols/language';
import operatorIcon from '@iconify-icons/material-symbols/cell-tower-rounded';
import railwayIcon from '@iconify-icons/material-symbols/train-rounded';
import rideIcon from '@iconify-icons/material-symbols/local-taxi-rounded';
import shopIcon from '@iconify-icons/material-symbols/shopping-bag';
import travelIcon from '@iconify-icons/material-symbols/luggage-rounded';
import utilityIcon from '@iconify-icons/material-symbols/bolt-rounded';
import walletIcon from '@iconify-icons/material-symbols/account-balance-wallet';

import type { BusinessKind } from '../domain/senders/business';
import type { IconSource } from './icon';

export const BUSINESS_ICONS: Record<BusinessKind, IconSource> = {
  airline: airlineIcon,
  bank: bankIcon,
  courier: courierIcon,
  entertainment: entertainmentIcon,
  food: foodIcon,
  government: governmentIcon,
  health: healthIcon,
  insurance: insuranceIcon,
  investment: investmentIcon,
  onlineService: onlineServiceIcon,
  operator: operatorIcon,
  railway: railwayIcon,
  ride: rideIcon,
  shop: shopIcon,
  travel: travelIcon,
  utility: utilityIcon,
  wallet: walletIcon,
};
