import { MumsCornerScreen } from './screens/MumsCornerScreen';
import { MumThreadScreen } from './screens/MumThreadScreen';
import { NewMumThreadScreen } from './screens/NewMumThreadScreen';
import { watchMumToggle } from './store/mumQueries';

export const mumsFeature = {
  screens: [
    { name: 'MumsCorner', component: MumsCornerScreen },
    { name: 'MumThread', component: MumThreadScreen },
    { name: 'NewMumThread', component: NewMumThreadScreen },
  ],
  start: watchMumToggle,
};
