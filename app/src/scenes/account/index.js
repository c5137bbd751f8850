import { LinkScreen } from "./LinkScreen";
import { NewPasswordScreen } from "./NewPasswordScreen";
import { NicknameScreen } from "./NicknameScreen";
import { SignInScreen, SignUpScreen } from "./PasswordForm";

export const screens = [
  { name: "SignUp", component: SignUpScreen, path: "sign-up", access: "visitor" },
  { name: "SignIn", component: SignInScreen, path: "sign-in", access: "visitor" },
  { name: "NewPassword", component: NewPasswordScreen, path: "password", access: "password" },
  { name: "Nickname", component: NicknameScreen, path: "nickname", access: "setup" },
  { name: "Link", component: LinkScreen, path: "link", access: "any" },
];
