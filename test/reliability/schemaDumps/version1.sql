BEGIN TRANSACTION;
CREATE TABLE players (
    id TEXT PRIMARY KEY NOT NULL,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    state TEXT NOT NULL CHECK (state IN ('seated', 'left')),
    seatOrder INTEGER NOT NULL CHECK (seatOrder >= 0),
    createdAt INTEGER NOT NULL
  ) STRICT;
INSERT INTO "players" VALUES('3283ea16-f561-4d7d-b104-03e44c498dcd','2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','Ana','left',0,1799611450546);
INSERT INTO "players" VALUES('3a4d1983-b4bc-406a-8c76-46259675aee6','2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','Ben','left',1,1799611450546);
INSERT INTO "players" VALUES('72e2e3ac-a619-4044-be73-0932b31badfb','2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','Zoë','left',2,1799611450546);
INSERT INTO "players" VALUES('6b2a44de-283a-4a72-af4b-8474f8d78d75','beeaf7d6-d070-47eb-88e7-e6233cf04edb','Ana','seated',0,1799611450592);
INSERT INTO "players" VALUES('f9ff23fb-3ca8-40c9-b91b-2cadde5b06dc','beeaf7d6-d070-47eb-88e7-e6233cf04edb','Олег','left',1,1799611450592);
CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    currencySymbol TEXT NOT NULL CHECK (currencySymbol <> ''),
    defaultBuyInCents INTEGER CHECK (defaultBuyInCents > 0),
    status TEXT NOT NULL CHECK (status IN ('active', 'ended')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER CHECK ((endedAt IS NULL) = (status = 'active')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
INSERT INTO "sessions" VALUES('2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','New Year’s game','$',5000,'ended',1799611450534,1799611450573,1799611450534,1799611450573);
INSERT INTO "sessions" VALUES('beeaf7d6-d070-47eb-88e7-e6233cf04edb','Friday','$',NULL,'active',1799611450584,NULL,1799611450584,1799611450654);
CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  ) STRICT;
INSERT INTO "settings" VALUES('defaultCurrencySymbol','€');
INSERT INTO "settings" VALUES('haptics','off');
CREATE TABLE transactions (
    id TEXT PRIMARY KEY NOT NULL,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    playerId TEXT NOT NULL REFERENCES players (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('buyin', 'rebuy', 'cashout')),
    amountCents INTEGER NOT NULL CHECK (amountCents >= 0),
    isFull INTEGER NOT NULL CHECK (isFull = 0 OR (isFull = 1 AND kind = 'cashout')),
    note TEXT,
    at INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
INSERT INTO "transactions" VALUES('d8e25cfb-551a-448f-90c6-3cd445fcfc8e','2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','3283ea16-f561-4d7d-b104-03e44c498dcd','buyin',5000,0,NULL,1799611450546,1799611450546);
INSERT INTO "transactions" VALUES('b072b024-7b2a-4cbd-8b0f-7b03b85b5ec2','2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','3a4d1983-b4bc-406a-8c76-46259675aee6','buyin',5000,0,NULL,1799611450546,1799611450546);
INSERT INTO "transactions" VALUES('684896d9-b732-4199-a92c-172e0e7a3078','2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','72e2e3ac-a619-4044-be73-0932b31badfb','buyin',5000,0,NULL,1799611450546,1799611450546);
INSERT INTO "transactions" VALUES('5d8a85a0-7be4-4e85-b7b9-3c46441915f9','2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','3283ea16-f561-4d7d-b104-03e44c498dcd','cashout',11000,1,NULL,1799611450573,1799611450573);
INSERT INTO "transactions" VALUES('34ce1a83-876e-4bc8-bb6c-b23b42c4d877','2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','3a4d1983-b4bc-406a-8c76-46259675aee6','cashout',1000,1,NULL,1799611450573,1799611450573);
INSERT INTO "transactions" VALUES('a25255fb-72e2-4cdc-bc5e-968bc569eaf9','2a1b62bd-b81f-4bee-9e84-cbd00d7f5594','72e2e3ac-a619-4044-be73-0932b31badfb','cashout',2000,1,NULL,1799611450573,1799611450573);
INSERT INTO "transactions" VALUES('05ac0c02-064d-4dc3-84e9-d47279f39f7a','beeaf7d6-d070-47eb-88e7-e6233cf04edb','6b2a44de-283a-4a72-af4b-8474f8d78d75','buyin',5000,0,NULL,1799611450592,1799611450592);
INSERT INTO "transactions" VALUES('a08d93dd-9807-48a7-bc1c-38da4572429c','beeaf7d6-d070-47eb-88e7-e6233cf04edb','f9ff23fb-3ca8-40c9-b91b-2cadde5b06dc','buyin',5000,0,NULL,1799611450592,1799611450592);
INSERT INTO "transactions" VALUES('e81b2950-6444-46a8-b9cd-63413560374e','beeaf7d6-d070-47eb-88e7-e6233cf04edb','6b2a44de-283a-4a72-af4b-8474f8d78d75','rebuy',1250,0,NULL,1799611450637,1799611450637);
INSERT INTO "transactions" VALUES('280b858d-28a4-4957-b190-ec6dc0ebd241','beeaf7d6-d070-47eb-88e7-e6233cf04edb','6b2a44de-283a-4a72-af4b-8474f8d78d75','cashout',3000,0,'Ana''s pizza',1799611450645,1799611450645);
INSERT INTO "transactions" VALUES('f3eecd9d-28d9-454a-a1e9-db43c028d7ad','beeaf7d6-d070-47eb-88e7-e6233cf04edb','f9ff23fb-3ca8-40c9-b91b-2cadde5b06dc','cashout',0,1,NULL,1799611450654,1799611450654);
CREATE INDEX sessionsByListOrder ON sessions (status, startedAt DESC, id DESC);
CREATE UNIQUE INDEX playersBySession ON players (sessionId, seatOrder);
CREATE INDEX transactionsBySession ON transactions (sessionId, at);
CREATE INDEX transactionsByPlayer ON transactions (playerId);
COMMIT;
PRAGMA user_version = 1;
