import type { Engine } from "@/server/database/database";

export function firstTables({ bytes, generatedId, uncompressed }: Engine["ddl"]): string[] {
	return [
		`create table installation (
			kind text not null,
			schema_version integer not null,
			backed_up_at bigint,
			last_version bigint not null default 0,
			latest_app_version text not null default '1.0.0',
			min_app_version text not null default '1.0.0'
		)`,
		`create table companies (
			id text primary key,
			name text not null,
			export_path text not null,
			capture_types text not null,
			weight_rules text not null,
			catalogue_version bigint not null,
			settings_version bigint not null
		)`,
		`create table devices (
			id text primary key,
			company_id text not null references companies,
			label text not null,
			pin_hash text not null,
			licence_valid_until text not null,
			capture_type_ids text,
			email text unique,
			password_hash text,
			qr_hash text,
			revoked_at bigint,
			last_seen_at bigint,
			app_version text,
			held_catalogue_version bigint,
			settings_version bigint not null
		)`,
		`create index devices_by_company on devices (company_id)`,
		`create table former_companies (
			device_id text not null references devices,
			company_id text not null references companies,
			primary key (device_id, company_id)
		)`,
		`create table sign_ins (
			refresh_hash text primary key,
			device_id text not null references devices,
			method text not null,
			download_since bigint,
			download_at bigint
		)`,
		`create index sign_ins_by_device on sign_ins (device_id)`,
		`create table access_tokens (
			hash text primary key,
			refresh_hash text not null references sign_ins on delete cascade,
			expires_at bigint not null
		)`,
		`create index access_tokens_by_sign_in on access_tokens (refresh_hash)`,
		`create table administrators (
			id text primary key,
			email text not null unique,
			password_hash text not null,
			role text not null
		)`,
		`create table administrator_companies (
			administrator_id text not null references administrators on delete cascade,
			company_id text not null references companies,
			primary key (administrator_id, company_id)
		)`,
		`create table administrator_tokens (
			hash text primary key,
			administrator_id text not null references administrators on delete cascade,
			expires_at bigint not null
		)`,
		`create table set_up_links (hash text primary key, expires_at bigint not null)`,
		`create table api_keys (
			id text primary key,
			company_id text not null references companies,
			label text not null,
			hash text not null unique,
			created_at bigint not null
		)`,
		`create table password_tries (
			key text primary key,
			tries integer not null,
			expires_at bigint not null
		)`,
		`create index password_tries_by_expiry on password_tries (expires_at)`,
		`create table catalogue_versions (
			company_id text not null references companies,
			version bigint not null,
			last_seq bigint not null,
			item_count integer not null,
			summary text,
			primary key (company_id, version)
		)`,
		`create table item_runs (
			company_id text not null,
			after_seq bigint not null,
			lines text not null,
			primary key (company_id, after_seq)
		)`,
		...uncompressed("item_runs", "lines"),
		`create table item_ends (
			company_id text not null,
			after_seq bigint not null,
			ends_at bigint not null,
			kind text not null,
			seq_count integer not null,
			seqs text not null,
			primary key (company_id, after_seq, ends_at, kind)
		)`,
		`create index ends_by_version on item_ends (company_id, ends_at)`,
		`create table item_blocks (
			company_id text not null,
			after_seq bigint not null,
			ends_at bigint,
			revision_count integer not null,
			code_hashes ${bytes} not null,
			search_text text not null,
			primary key (company_id, after_seq)
		)`,
		`create index block_ends on item_blocks (company_id, after_seq, ends_at)`,
		...uncompressed("item_blocks", "search_text"),
		`create table imports (
			id ${generatedId},
			company_id text not null references companies,
			file_name text not null,
			file_size bigint not null,
			author text not null,
			created_at bigint not null,
			state text not null,
			run integer not null,
			beat_at bigint not null,
			progress text not null,
			choices text not null,
			outcome text not null
		)`,
		`create index imports_by_company on imports (company_id, id)`,
		`create table import_parts (
			import_id bigint not null references imports on delete cascade,
			kind text not null,
			part integer not null,
			bytes ${bytes} not null,
			primary key (import_id, kind, part)
		)`,
		...uncompressed("import_parts", "bytes"),
		`create table import_layouts (company_id text primary key references companies, layouts text not null)`,
		`create table history (
			id ${generatedId},
			made_at bigint not null,
			author text not null,
			company_id text,
			what text not null
		)`,
		`create index history_by_company on history (company_id, id)`,
		`create table files (
			id ${generatedId},
			company_id text not null references companies,
			name text not null,
			device_id text not null references devices,
			size integer not null,
			checksum text not null,
			received_at bigint not null,
			session_id text,
			capture_type text,
			reference text,
			not_counted integer,
			imported_at bigint
		)`,
		// Names that differ only in case would be one file in a folder on Windows or macOS.
		`create unique index files_by_name on files (company_id, lower(name))`,
		`create index files_by_company on files (company_id, id)`,
		`create index new_files on files (company_id, id) where imported_at is null`,
		`create index files_by_session on files (session_id, company_id, id)`,
		`create table file_contents (file_id bigint primary key references files, bytes ${bytes} not null)`,
		`create table file_senders (
			file_id bigint not null references files,
			device_id text not null references devices,
			primary key (file_id, device_id)
		)`,
		`create table hand_overs (
			file_id bigint primary key references files,
			due_at bigint not null,
			attempts integer not null,
			ticket text
		)`,
		`create index hand_overs_by_time on hand_overs (due_at)`,
	];
}
