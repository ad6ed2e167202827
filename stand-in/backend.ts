import { createHash } from "node:crypto";
import { hashSync } from "bcryptjs";
import type { AppInfo, DeviceQr, Grant } from "@/contract/accounts";
import type { WireItem } from "@/contract/catalogue";
import type { ExportMeta } from "@/contract/exports";
import { RefusedError } from "@/contract/refusal";
import type { Settings } from "@/contract/settings";
import { version as appVersion } from "@/package.json";
import { CatalogueHistory } from "./catalogueHistory";
import type { Faults, SettingsChange } from "./controlSchemas";
import { DEMO_ACCOUNT, demoCaptureTypes, demoCompanies, type DemoCompany } from "./demo/companies";

const DEVICE_ID = "device-01";
const YEAR_MS = 365 * 24 * 3600_000;
const PIN_COST = 6;

export interface Company extends Omit<DemoCompany, "items"> {
	catalogue: CatalogueHistory;
}

export interface StoredExport extends ExportMeta {
	fileName: string;
	companyId: string;
	text: string;
}

const exportPath = (companyId: string): string => `${companyId}/incoming`;

/** All of the stand-in's state: two companies and one device, in memory. */
export class Backend {
	readonly companies: Company[];
	company: Company;
	licenceValidUntil = new Date(Date.now() + YEAR_MS).toISOString();
	appInfo: AppInfo = { latestVersion: appVersion, minVersion: appVersion };
	faults: Faults = {
		exports: false,
		cataloguePage: null,
		catalogueDelayMs: 0,
		settings: false,
		signInHangs: false,
		expiredTokens: "none",
	};
	// Versions start at the time, so that a device that knew an earlier run downloads afresh.
	private settingsVersion = Date.now();
	private formerCompanyIds: string[] = [];
	private readonly pinHash = hashSync(DEMO_ACCOUNT.pin, PIN_COST);
	private readonly exportsByPath = new Map<string, StoredExport>();

	constructor(items?: WireItem[]) {
		this.companies = demoCompanies(items).map(({ items: own, ...company }) => ({
			...company,
			catalogue: new CatalogueHistory(own, this.settingsVersion),
		}));
		this.company = this.companies[0];
	}

	deviceQr(): DeviceQr {
		return { v: 1, companyId: this.company.id, deviceId: DEVICE_ID, token: "demo-device-token" };
	}

	grant(): Grant {
		return {
			accessToken: "demo-access-token",
			refreshToken: "demo-refresh-token",
			licenceValidUntil: this.licenceValidUntil,
			companyId: this.company.id,
			deviceId: DEVICE_ID,
			userId: "demo-user",
		};
	}

	settings(): Settings {
		const { id, name, catalogue, captureTypes, weightRules } = this.company;
		return {
			company: {
				id,
				name,
				catalogueVersion: catalogue.version,
				settingsVersion: this.settingsVersion,
			},
			device: {
				id: DEVICE_ID,
				companyId: id,
				label: "Demo device",
				pinHash: this.pinHash,
				licenceValidUntil: this.licenceValidUntil,
				exportTarget: { kind: "bucketPath", path: exportPath(id) },
				formerCompanyIds: this.formerCompanyIds,
			},
			captureTypes,
			weightRules,
		};
	}

	changeSettings(change: SettingsChange): void {
		if (change.companyId !== undefined) this.moveDeviceTo(change.companyId);
		const { company, appInfo } = this;
		const known = [...company.captureTypes, ...demoCaptureTypes()];
		company.captureTypes = (change.captureTypes ?? company.captureTypes).map((type) => ({
			...known.find(({ id }) => id === type.id)!,
			...type,
		}));
		company.weightRules = change.weightRules ?? company.weightRules;
		this.formerCompanyIds = change.formerCompanyIds ?? this.formerCompanyIds;
		this.licenceValidUntil = change.licenceValidUntil ?? this.licenceValidUntil;
		appInfo.latestVersion = change.latestVersion ?? appInfo.latestVersion;
		appInfo.minVersion = change.minVersion ?? appInfo.minVersion;
		this.settingsVersion++;
	}

	changeCatalogue(items: WireItem[], removed: string[]): void {
		this.company.catalogue.change(items, removed);
		// Devices learn of a new catalogue through their settings.
		this.settingsVersion++;
	}

	storeExport(companyId: string, fileName: string, bytes: Buffer, claimedChecksum: string): void {
		const checksum = createHash("sha256").update(bytes).digest("hex");
		if (checksum !== claimedChecksum.toLowerCase()) {
			throw new RefusedError("The file does not match its checksum", 400);
		}
		const stored = this.storedExport(companyId, fileName);
		if (stored && stored.checksum !== checksum)
			throw new RefusedError("Another file has this name", 409);
		const file = { fileName, companyId, text: bytes.toString(), size: bytes.length, checksum };
		this.exportsByPath.set(`${exportPath(companyId)}/${fileName}`, file);
	}

	storedExport(companyId: string, fileName: string): StoredExport | undefined {
		if (companyId !== this.company.id && !this.formerCompanyIds.includes(companyId)) {
			throw new RefusedError("This device may not send files to that company", 403);
		}
		return this.exportsByPath.get(`${exportPath(companyId)}/${fileName}`);
	}

	/** The oldest first. */
	exports(): StoredExport[] {
		return [...this.exportsByPath.values()];
	}

	private moveDeviceTo(companyId: string): void {
		const company = this.companies.find(({ id }) => id === companyId);
		if (!company) {
			const ids = this.companies.map(({ id }) => id).join(" and ");
			throw new RefusedError(`There is no company "${companyId}", only ${ids}`, 400);
		}
		this.formerCompanyIds = [...new Set([...this.formerCompanyIds, this.company.id])].filter(
			(id) => id !== companyId,
		);
		this.company = company;
	}
}
