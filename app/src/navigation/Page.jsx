// A phone's navigators already hide the screens that are out of sight.
export { Fragment as Page } from "react";
