import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {MemberScreen} from '../../screens/members/MemberScreen';
import {MembersScreen} from '../../screens/members/MembersScreen';
import {STACK_OPTIONS} from '../view';

type MemberScreens = {MemberList: undefined; Member: {memberId: string}};

declare module '../view' {
  interface ViewScreens {
    Members: MemberScreens;
  }
}

export type MemberProps<Name extends keyof MemberScreens> = NativeStackScreenProps<
  MemberScreens,
  Name
>;

const Stack = createNativeStackNavigator<MemberScreens>();

export default function MembersStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="MemberList" component={MembersScreen} />
      <Stack.Screen name="Member" component={MemberScreen} />
    </Stack.Navigator>
  );
}
