import { INVERTED, NORMAL, type Palette } from "@/components/theme";
import { usePreferences } from "@/stores/preferences";

export function usePalette(): Palette {
	return usePreferences(({ inverted }) => (inverted ? INVERTED : NORMAL));
}
