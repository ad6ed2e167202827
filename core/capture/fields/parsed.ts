/** Why a text gives no value. With `readings` it is a doubt, and they are what may have been meant. */
export interface Unparsed<Value> {
	why: string;
	readings?: Value[];
}

export type Parsed<Value> = { value: Value } | Unparsed<Value>;
