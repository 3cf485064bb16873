import { CardAmountScreen } from '../screens/give/CardAmountScreen';
import { CardPaymentScreen } from '../screens/give/CardPaymentScreen';
import { DonationDetailScreen } from '../screens/give/DonationDetailScreen';
import { PaypalPaymentScreen } from '../screens/give/PaypalPaymentScreen';
import { ProjectDetailScreen } from '../screens/give/ProjectDetailScreen';
import { RecordDonationScreen } from '../screens/give/RecordDonationScreen';
import { VolunteerScreen } from '../screens/give/VolunteerScreen';
import { VolunteerSignupsScreen } from '../screens/give/VolunteerSignupsScreen';

export const givingScreens = {
  CardAmount: CardAmountScreen,
  CardPayment: CardPaymentScreen,
  DonationDetail: DonationDetailScreen,
  PaypalPayment: PaypalPaymentScreen,
  ProjectDetail: ProjectDetailScreen,
  RecordDonation: RecordDonationScreen,
  Volunteer: VolunteerScreen,
  VolunteerSignups: VolunteerSignupsScreen,
};
