import express, { type Response, Router } from "express";
import { deviceQrSchema, hasLicence, loginSchema, refreshTokenSchema } from "@/contract/accounts";
import { PATHS } from "@/contract/paths";
import { RefusedError } from "@/contract/refusal";
import type { Backend } from "./backend";
import { DEMO_ACCOUNT } from "./demo/companies";

/** Sign-in, and the Bearer check for every route after these. */
export function authRoutes(backend: Backend): Router {
	function admit(response: Response): void {
		if (backend.faults.signInHangs) return;
		if (!hasLicence(backend.licenceValidUntil, Date.now())) {
			throw new RefusedError(
				"This account's licence has expired. Ask your reseller to renew it.",
				403,
			);
		}
		backend.faults.expiredTokens = "none";
		response.json(backend.grant());
	}

	return Router()
		.use("/auth", express.json())
		.post(PATHS.login, (request, response) => {
			const { email, password } = loginSchema.parse(request.body);
			if (email.trim().toLowerCase() !== DEMO_ACCOUNT.email || password !== DEMO_ACCOUNT.password) {
				throw new RefusedError("Wrong email or password", 401);
			}
			admit(response);
		})
		.post(PATHS.deviceLogin, (request, response) => {
			const { deviceId, token } = deviceQrSchema.parse(request.body);
			const issued = backend.deviceQr();
			if (deviceId !== issued.deviceId || token !== issued.token) {
				throw new RefusedError("This device QR code is not valid. Ask for a new one.", 401);
			}
			admit(response);
		})
		.post(PATHS.refreshToken, (request, response) => {
			const { refreshToken } = refreshTokenSchema.parse(request.body);
			if (
				refreshToken !== backend.grant().refreshToken ||
				backend.faults.expiredTokens === "both"
			) {
				throw new RefusedError("Sign in again", 401);
			}
			backend.faults.expiredTokens = "none";
			response.json(backend.grant());
		})
		.use((request, _response, next) => {
			const isValid = request.get("Authorization") === `Bearer ${backend.grant().accessToken}`;
			if (!isValid || backend.faults.expiredTokens !== "none") {
				throw new RefusedError("The access token is missing or has expired", 401);
			}
			next();
		});
}
