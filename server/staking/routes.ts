import { Router, type Request } from "express";
import * as z from "zod/mini";
import {
  overviewBody,
  paramsBody,
  positionBody,
  registrationBody,
  unstakeBody,
} from "@shared/api/staking";
import { addressField, hashField } from "@shared/fields";
import { checked, endpoint } from "../http/endpoint";
import type { Staking } from "./staking";

const hash = z.pipe(z.string().check(z.trim(), z.toUpperCase()), hashField);
const registration = z.object({ depositTxHash: hash });

const idIn = ({ params }: Request): string =>
  checked(hash, params.id, "A position's id is its deposit's hash: 64 hexadecimal digits.");

export function stakingRoutes(staking: Staking): Router {
  const params = endpoint(paramsBody, () => staking.params());
  const overview = endpoint(overviewBody, ({ query }) =>
    staking.overview(checked(addressField, query.account, "The account is not an r… address.")),
  );
  const register = endpoint(registrationBody, ({ body }) => {
    const fix = "Send JSON with depositTxHash: 64 hexadecimal digits.";
    return staking.register(checked(registration, body, fix).depositTxHash);
  });
  const position = endpoint(positionBody, (request) => staking.position(idIn(request)));
  const unstake = endpoint(unstakeBody, (request) => staking.unstake(idIn(request)));

  return Router()
    .get("/params", (request, response, next) =>
      (request.query.account === undefined ? params : overview)(request, response, next),
    )
    .post("/positions", register)
    .get("/positions/:id", position)
    .post("/positions/:id/unstake", unstake);
}
