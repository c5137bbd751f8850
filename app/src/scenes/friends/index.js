import { FriendScreen } from "./FriendScreen";
import { FriendsScreen } from "./FriendsScreen";

export const screens = [
  { name: "Friends", component: FriendsScreen, path: "friends" },
  { name: "Friend", component: FriendScreen, path: "friend/:userId" },
];
