import { ProgramDetailScreen } from '../screens/programs/ProgramDetailScreen';

export const trainingScreens = {
  ProgramDetail: ProgramDetailScreen,
};
