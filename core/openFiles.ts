/** iOS allows a process 256 open files. */
const MAX_OPEN = 96;

/** Keeps files open between range reads, since opening one costs more than reading it. */
export class OpenFiles<Handle> {
	private readonly handles = new Map<string, Handle>();

	constructor(
		private readonly open: (path: string) => Handle,
		private readonly close: (handle: Handle) => void,
	) {}

	get(path: string): Handle {
		let handle = this.handles.get(path);
		if (handle === undefined) {
			if (this.handles.size === MAX_OPEN) this.forget(this.handles.keys().next().value!);
			handle = this.open(path);
			this.handles.set(path, handle);
		}
		return handle;
	}

	/** To be called before the file or folder at `path` changes. */
	closeUnder(path: string): void {
		for (const open of this.handles.keys()) {
			if (open === path || open.startsWith(`${path}/`)) this.forget(open);
		}
	}

	private forget(path: string): void {
		const handle = this.handles.get(path)!;
		this.handles.delete(path);
		this.close(handle);
	}
}
