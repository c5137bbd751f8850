import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import { SourceSans3_700Bold } from "@expo-google-fonts/source-sans-3/700Bold";
import { fonts } from "./tokens";

export const fontFiles = { [fonts.regular]: SourceSans3_400Regular, [fonts.semibold]: SourceSans3_600SemiBold, [fonts.bold]: SourceSans3_700Bold };
