import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { WordButton } from "@/components/WordButton";
import { BACKUP_FOLDER, LOCAL_FOLDER } from "@/core/exports/copies";
import { computerAccess } from "@/device/sharedFolder";
import { chooseSharedFolder, useSharingError } from "@/stores/archive";
import { usePreferences } from "@/stores/preferences";
import { useStorage } from "@/stores/storage";

export function BackupInfo(): ReactElement {
	const folder = usePreferences(({ sharedFolder }) => sharedFolder);
	const mayBeCleared = useStorage((state) => state.mayBeCleared);
	const howToFetch = {
		fileSharing: "Connect a computer and open this app under Files in Finder or Apple Devices.",
		download: "Download any of them from the export queue.",
		chosenFolder: folder
			? `A computer finds a further copy in ${decodeURIComponent(folder).split(":").pop()}`
			: "A computer can't see those. Choose a folder for a copy that it can.",
	};
	return (
		<View>
			<AppText size="label" tone="muted">
				Backup folder
			</AppText>
			<AppText>
				Each file is kept in the folders “{LOCAL_FOLDER}” and “{BACKUP_FOLDER}”.{" "}
				{howToFetch[computerAccess]}
			</AppText>
			<Notice>{useSharingError()}</Notice>
			<Notice tone="muted">
				{mayBeCleared
					? "This browser may clear the app's data when the device runs out of room. Add the app to the home screen to keep it."
					: null}
			</Notice>
			{computerAccess === "chosenFolder" && (
				<WordButton
					testID="choose-folder"
					word="Choose folder"
					size="input"
					onPress={chooseSharedFolder}
				/>
			)}
		</View>
	);
}
