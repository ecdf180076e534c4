-- pg_dump --inserts of a released server's database, after migration 007, with test data. Never edit it.

CREATE FUNCTION public.sync_snapshot(student uuid, entities text[], keys text[]) RETURNS json
    LANGUAGE plpgsql STABLE
    SET plan_cache_mode TO 'force_generic_plan'
    AS $$
  begin
    return (
      select json_build_object(
        'epoch', epoch,
        'sequence', coalesce(sequence, 0),
        'recordCount', coalesce(record_count, 0),
        'clampedWriteIds', coalesce(clamped_write_ids, '{}'),
        'known', (
          select coalesce(json_agg(stored), '[]')
          from unnest(entities, keys) as wanted (entity, key), lateral (
            -- The limit keeps this one look-up a key, rather than a join over the student's whole history.
            select entity, value from study_records
            where user_id = student and key = wanted.key and entity = wanted.entity limit 1
          ) stored
        )
      )
      from sync_epoch left join sync_heads on user_id = student
      limit 1
    );
  end $$;

CREATE FUNCTION public.sync_write(student uuid, expected bigint, added integer, clamped_ids text[], records jsonb) RETURNS boolean
    LANGUAGE plpgsql
    SET plan_cache_mode TO 'force_generic_plan'
    AS $$
  begin
    -- The user's row is locked before the head's, as when deleting the account, so that the two cannot deadlock.
    insert into sync_heads (user_id, sequence, record_count, clamped_write_ids)
    select id, expected + jsonb_array_length(records), added, clamped_ids from users where id = student for key share
    on conflict (user_id) do update
    set sequence = excluded.sequence,
      record_count = sync_heads.record_count + added,
      clamped_write_ids = clamped_ids
    where sync_heads.sequence = expected;
    if not found then return false; end if;

    insert into study_records (user_id, entity, key, value, sequence)
    select student, sent ->> 'entity', sent ->> 'key', sent -> 'value', expected + rank
    from jsonb_array_elements(records) with ordinality as batch (sent, rank)
    on conflict (user_id, key, entity) do update set value = excluded.value, sequence = excluded.sequence;
    return true;
  end $$;

CREATE TABLE public.study_records (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
)
PARTITION BY LIST (entity);

CREATE TABLE public.active_days (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE TABLE public.ai_consents (
    user_id uuid NOT NULL,
    provider text NOT NULL,
    age_band text NOT NULL,
    parent_agrees boolean NOT NULL,
    given_at timestamp with time zone NOT NULL
);

CREATE TABLE public.ai_requests (
    user_id uuid NOT NULL,
    id text NOT NULL,
    rank bigint NOT NULL,
    exercise_id text NOT NULL,
    seed bigint,
    question_index integer NOT NULL,
    question text NOT NULL,
    status text NOT NULL,
    tries integer DEFAULT 1 NOT NULL,
    day date NOT NULL,
    is_capped boolean NOT NULL,
    answer text,
    ai_generated boolean DEFAULT false NOT NULL,
    document jsonb,
    document_format integer,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT ai_requests_check CHECK (((status = 'done'::text) = ((answer IS NOT NULL) AND (document IS NOT NULL)))),
    CONSTRAINT ai_requests_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'done'::text, 'failed'::text])))
);

ALTER TABLE public.ai_requests ALTER COLUMN rank ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ai_requests_rank_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.ai_usage (
    user_id uuid NOT NULL,
    day date NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT ai_usage_count_check CHECK ((count >= 0))
);

CREATE TABLE public.billing_accounts (
    user_id uuid NOT NULL,
    billing_id text NOT NULL
);

CREATE TABLE public.card_states (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE TABLE public.chapters (
    id text NOT NULL,
    draft jsonb NOT NULL,
    published jsonb,
    revision integer NOT NULL,
    deleted_at timestamp with time zone,
    shipped_hash text,
    shipped_revision integer,
    offered jsonb,
    version integer DEFAULT 0 NOT NULL,
    fingerprint text,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT chapters_check CHECK (((deleted_at IS NULL) OR (published IS NULL)))
);

CREATE TABLE public.codes (
    email_hash text NOT NULL,
    purpose text NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.exam_attempts (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE TABLE public.images (
    id text NOT NULL,
    format text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    bytes bytea NOT NULL
);

CREATE TABLE public.item_history (
    id bigint NOT NULL,
    item_id text NOT NULL,
    source jsonb NOT NULL,
    published_at timestamp with time zone NOT NULL
);

ALTER TABLE public.item_history ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.item_history_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.item_progress (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE TABLE public.items (
    id text NOT NULL,
    draft jsonb NOT NULL,
    published jsonb,
    revision integer NOT NULL,
    deleted_at timestamp with time zone,
    shipped_hash text,
    shipped_revision integer,
    offered jsonb,
    chapter_id text NOT NULL,
    "position" integer NOT NULL,
    shipped_position integer,
    compiled bytea,
    compiled_format text,
    compiled_macros jsonb,
    reviewer text,
    reviewed_at timestamp with time zone,
    CONSTRAINT items_check CHECK (((deleted_at IS NULL) OR (published IS NULL))),
    CONSTRAINT items_check1 CHECK (((published IS NULL) OR (compiled IS NOT NULL)))
);

CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);

CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);

CREATE TABLE public.macros (
    name text NOT NULL,
    body text NOT NULL
);

CREATE TABLE public.planned_tests (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE TABLE public.profile_settings (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE TABLE public.quiz_attempts (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE TABLE public.reminders (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE TABLE public.reports (
    id text NOT NULL,
    rank bigint NOT NULL,
    item_id text NOT NULL,
    seed bigint,
    ai_answer text,
    reason text NOT NULL,
    comment text NOT NULL,
    day date NOT NULL
);

ALTER TABLE public.reports ALTER COLUMN rank ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reports_rank_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.sessions (
    id_hash text NOT NULL,
    user_id uuid,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.skill_evidence (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE SEQUENCE public.subscription_look_ups
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

CREATE TABLE public.subscriptions (
    store text NOT NULL,
    reference text NOT NULL,
    user_id uuid NOT NULL,
    plan text NOT NULL,
    status text NOT NULL,
    in_trial boolean NOT NULL,
    will_renew boolean NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    is_test boolean NOT NULL,
    is_replaced boolean DEFAULT false NOT NULL,
    look_up_number bigint NOT NULL,
    checked_at timestamp with time zone NOT NULL,
    check_after timestamp with time zone
);

CREATE TABLE public.sync_epoch (
    epoch uuid NOT NULL
);

CREATE TABLE public.sync_heads (
    user_id uuid NOT NULL,
    sequence bigint NOT NULL,
    record_count integer NOT NULL,
    clamped_write_ids text[] NOT NULL
);

CREATE TABLE public.throttles (
    key_hash text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.ticked_chapters (
    user_id uuid NOT NULL,
    entity text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    value jsonb NOT NULL,
    sequence bigint NOT NULL
);

CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    is_author boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.active_days FOR VALUES IN ('activeDays');

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.card_states FOR VALUES IN ('cards');

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.exam_attempts FOR VALUES IN ('examAttempts');

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.item_progress FOR VALUES IN ('progress');

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.planned_tests FOR VALUES IN ('plannedTests');

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.profile_settings FOR VALUES IN ('settings');

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.quiz_attempts FOR VALUES IN ('quizAttempts');

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.reminders FOR VALUES IN ('reminders');

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.skill_evidence FOR VALUES IN ('evidence');

ALTER TABLE ONLY public.study_records ATTACH PARTITION public.ticked_chapters FOR VALUES IN ('tickedChapters');

INSERT INTO public.ai_consents VALUES ('974494c3-5cc5-4909-a4eb-cd1a1710cd11', 'Démo locale', 'adult', false, '2027-01-15 10:00:00+00');

INSERT INTO public.ai_requests OVERRIDING SYSTEM VALUE VALUES ('974494c3-5cc5-4909-a4eb-cd1a1710cd11', '18057e6c-9b5d-4f24-8213-e5f18e2c3ffc', 1, 'ln-seuil', NULL, 0, 'private-marker', 'done', 1, '2027-01-15', false, 'Commence par noter ce que l’énoncé te donne, puis cherche la propriété du cours qui mène à ce qu’on te demande.

Par exemple, pour additionner deux fractions : $$\dfrac{a}{b} + \dfrac{c}{d} = \dfrac{ad + bc}{bd}$$

Quelle propriété pourrait servir ici ?', true, '{"blocks": [{"type": "paragraph", "content": ["Commence par noter ce que l’énoncé te donne, puis cherche la propriété du cours qui mène à ce qu’on te demande."]}, {"type": "paragraph", "content": ["Par exemple, pour additionner deux fractions :"]}, {"type": "formula", "formula": {"pieces": [{"gap": 278, "depth": 697, "marks": [["I-1D44E", 718, -820], ["I-1D44F", 551, 241], ["2B", 1889, -274], ["I-1D450", 2783, -1001], ["I-1D451", 2840, 54]], "width": 3151, "ascent": 1118, "shapes": "m120-220l729 0 0-60-729 0z m2191 0l720 0 0-60-720 0z"}, {"step": true, "depth": 697, "marks": [["3D", 698, -367], ["I-1D44E", 1774, -820], ["I-1D451", 2234, -1308], ["2B", 3245, -950], ["I-1D44F", 3828, -1121], ["I-1D450", 4304, -1001], ["I-1D44F", 2649, 241], ["I-1D451", 3226, 54]], "width": 4629, "ascent": 1370, "shapes": "m1176-220l3333 0 0-60-3333 0z"}], "speech": "a sur b plus c sur d égale fraction a d plus b c, sur b d"}}, {"type": "paragraph", "content": ["Quelle propriété pourrait servir ici ?"]}], "glyphs": {"2B": "l-285 0 0-285c0-16-8-24-24-24-16 0-24 8-24 24l0 285-285 0c-16 0-24 8-24 24 0 16 8 24 24 24l285 0 0 285c0 16 8 24 24 24 16 0 24-8 24-24l0-285 285 0c16 0 24-8 24-24 0-13-11-24-24-24z", "3D": "l-618 0c-16 0-24 8-24 23 0 15 8 23 24 23l618 0c16 0 24-8 24-23 0-12-11-23-24-23m0 188l-618 0c-16 0-24 8-24 23 0 15 8 23 24 23l618 0c16 0 24-8 24-23 0-13-11-23-24-23z", "I-1D44E": "c0-9-5-14-16-14-8 0-14 7-17 21-20 79-44 119-71 119-17 0-26-14-26-42 0-13 4-37 13-72l57-225c5-19 7-30 7-35 0-20-11-30-33-30-21 0-35 12-42 35-21-37-51-55-89-55-65 0-122 33-172 99-46 62-69 126-69 193 0 87 51 161 135 161 43 0 85-23 125-69 11 38 45 69 92 69 69 0 90-81 106-155m-157-230c9 21 14 35 14 44 0 4-1 9-2 16l-49 192c-3 11-10 23-19 35-37 46-73 69-108 69-39 0-59-30-59-89 0-24 6-60 18-108 21-85 51-142 88-173 20-17 39-25 58-25 27 0 47 13 59 39z", "I-1D44F": "c-36 0-72 17-107 51l69-285c-2-9-5-15-17-15-33 0-106 9-119 10-15 2-23 9-23 24 0 10 9 15 28 15 19 0 45-1 45 13 0 4-5 24-14 61l-80 322c-11 42-16 76-16 101 0 86 46 159 128 159 65 0 122-33 172-100 45-62 68-127 68-194 0-87-51-162-134-162m-2 30c39 0 58 30 58 89 0 27-6 63-18 108-22 85-51 143-86 174-20 17-39 25-58 25-41 0-61-32-61-96 0-22 5-55 15-99l22-90c3-15 8-26 14-34 39-51 77-77 114-77z", "I-1D450": "c0 25 13 38 40 38 36 0 59-31 59-67 0-56-59-88-119-88-69 0-132 30-186 89-54 59-81 124-81 194 0 98 65 170 163 170 53 0 100-13 141-38 34-21 59-42 75-63 7-9 10-16 10-19 0-11-5-17-16-17-5 0-10 4-16 12-33 44-74 72-121 84-31 8-54 12-71 12-57 0-85-35-85-104 0-62 29-152 53-195 24-44 75-96 134-96 38 0 64 11 78 32-31 3-58 23-58 56z", "I-1D451": "l-59 243c-21-37-50-56-89-56-65 0-122 33-172 100-46 62-69 127-69 194 0 88 51 162 135 162 43 0 85-23 125-70 11 38 45 70 92 70 69 0 91-82 106-156 0-9-5-14-15-14-9 0-15 7-18 21-20 79-44 119-71 119-17 0-26-14-26-41 0-15 2-31 6-47l142-572 0-4c-3-7-9-11-17-11-23 0-65 4-125 11-11 1-17 9-17 23 0 10 9 15 27 15 19 0 45-1 45 13m-88 256c10 21 15 35 15 44-1 4-2 9-3 16l-49 194c-3 11-10 23-19 35-37 45-73 68-108 68-39 0-59-30-59-89 0-24 6-60 18-108 21-85 51-143 88-174 20-17 39-25 58-25 27 0 47 13 59 39z"}}', 1, '2027-01-15 10:00:00+00', '2027-04-15 10:00:00+00');

INSERT INTO public.ai_usage VALUES ('974494c3-5cc5-4909-a4eb-cd1a1710cd11', '2027-01-15', 1, '2027-01-17 10:00:00+00');

INSERT INTO public.billing_accounts VALUES ('974494c3-5cc5-4909-a4eb-cd1a1710cd11', 'ab0a17ee-c92d-45e3-a512-8c1ef1652314');

INSERT INTO public.chapters VALUES ('ln', '{"id": "ln", "role": "course", "grade": "finalSpec", "order": 1, "theme": "Analyse", "title": "Logarithme népérien", "skills": [{"id": "ln-calcul", "title": "Calculer", "prerequisites": []}], "examWeight": 50}', '{"id": "ln", "role": "course", "grade": "finalSpec", "order": 1, "theme": "Analyse", "title": "Logarithme népérien", "skills": [{"id": "ln-calcul", "title": "Calculer", "prerequisites": []}], "examWeight": 50}', 1, NULL, 'VvV-aECpLVYysX7A0AIUse3b5bBoqbCdGStrFqgFa8U', 1, NULL, 1, '00138c296549b90bd3b41fb4e2d5dbce', '2027-01-15 10:00:00+00');
INSERT INTO public.chapters VALUES ('suites', '{"id": "suites", "role": "course", "grade": "finalSpec", "order": 1, "theme": "Analyse", "title": "Suites", "skills": [], "examWeight": 50}', '{"id": "suites", "role": "course", "grade": "finalSpec", "order": 1, "theme": "Analyse", "title": "Suites", "skills": [], "examWeight": 50}', 2, NULL, NULL, NULL, NULL, 2, '453176bbcefdee1d568cbdd7e6cbc998', '2027-01-15 10:00:00+00');

INSERT INTO public.codes VALUES ('GHDTsYhirQjlMPcKnvFsjaBDRwqYeLV-UjM0zBzPOVw', 'reset', 'Io1cRnla_A5TpvXKJHZUbU_vNhQ3siBreC8T5dM38pE', 0, '2027-01-15 10:15:00+00');

INSERT INTO public.item_history OVERRIDING SYSTEM VALUE VALUES (1, 'ln-seuil', '{"id": "ln-seuil", "body": "On pose $f(x) = \\e^{-2x}$.\n\n```courbe\ndescription La courbe descend vers l''axe des abscisses.\nf(x) = e^(-2x)\n```\n\n@question Résoudre $f(x) < 5$.\n@réponse intervalle : ]-ln(5)/2 ; +inf[\n@départ e^(-2x) < 5\n@indice La fonction $\\ln$ conserve l''ordre.\n@étape L''inéquation équivaut à $-2x < \\ln 5$.\n@étape On divise par $-2$ : $x > -\\dfrac{\\ln 5}{2}$.\n@question Démontrer que $f$ est décroissante.\n@étape Sa dérivée est négative.", "type": "exercise", "title": "Trouver un seuil", "skills": [], "isPremium": false}', '2027-01-15 10:00:00+00');
INSERT INTO public.item_history OVERRIDING SYSTEM VALUE VALUES (2, 'ln-payant', '{"id": "ln-payant", "body": "Combien de licornes ?\n@réponse nombre : 4217\n@étape Il y a $4217$ licornes.", "type": "exercise", "title": "Réservé", "skills": [], "isPremium": true}', '2027-01-15 10:00:00+00');
INSERT INTO public.item_history OVERRIDING SYSTEM VALUE VALUES (3, 'ln-double', '{"id": "ln-double", "body": "@tirer k dans 101..999\nCalculer le double de $ {{k}} $.\n@réponse nombre : {{2*k}}\n@indice Multiplie par deux.\n@étape On trouve $ {{2*k}} $.", "type": "drill", "title": "Doubler", "skills": [], "isPremium": false}', '2027-01-15 10:00:00+00');
INSERT INTO public.item_history OVERRIDING SYSTEM VALUE VALUES (4, 'suites-cours', '{"id": "suites-cours", "body": "On pose $u_n = 2^n$.", "type": "lesson", "title": "Leçon", "skills": [], "isPremium": false}', '2027-01-15 10:00:00+00');

INSERT INTO public.item_progress VALUES ('974494c3-5cc5-4909-a4eb-cd1a1710cd11', 'progress', 'private-marker', '{"state": "read", "itemId": "private-marker", "updatedAt": 1}', 1);

INSERT INTO public.items VALUES ('ln-seuil', '{"id": "ln-seuil", "body": "On pose $f(x) = \\e^{-2x}$.\n\n```courbe\ndescription La courbe descend vers l''axe des abscisses.\nf(x) = e^(-2x)\n```\n\n@question Résoudre $f(x) < 5$.\n@réponse intervalle : ]-ln(5)/2 ; +inf[\n@départ e^(-2x) < 5\n@indice La fonction $\\ln$ conserve l''ordre.\n@étape L''inéquation équivaut à $-2x < \\ln 5$.\n@étape On divise par $-2$ : $x > -\\dfrac{\\ln 5}{2}$.\n@question Démontrer que $f$ est décroissante.\n@étape Sa dérivée est négative.", "type": "exercise", "title": "Trouver un seuil", "skills": [], "isPremium": false}', '{"id": "ln-seuil", "body": "On pose $f(x) = \\e^{-2x}$.\n\n```courbe\ndescription La courbe descend vers l''axe des abscisses.\nf(x) = e^(-2x)\n```\n\n@question Résoudre $f(x) < 5$.\n@réponse intervalle : ]-ln(5)/2 ; +inf[\n@départ e^(-2x) < 5\n@indice La fonction $\\ln$ conserve l''ordre.\n@étape L''inéquation équivaut à $-2x < \\ln 5$.\n@étape On divise par $-2$ : $x > -\\dfrac{\\ln 5}{2}$.\n@question Démontrer que $f$ est décroissante.\n@étape Sa dérivée est négative.", "type": "exercise", "title": "Trouver un seuil", "skills": [], "isPremium": false}', 1, NULL, 'Z623e6_g2Cm2oBn4TFIoAfsgR5atZTd5uOqvugRLCWY', 1, NULL, 'ln', 1, 1, '\x1bfa2c1155b51e02d04859387fbf4bd5aa28edea33ae8943371a0d80775e775e7a67a4d2577125cc0e6b287324356b6cf8f167976d3a49fa13656bc5deff7eca765dbd5d353d939f058442a8cf817c493f0529d6e8f5ff5bebcd770787c2a8488147984852f27677a0e677a0c215ae704db0c21d9800832558e017aee55ae25e40a188f4fa156ed53ab952edf1ab6364fe1cadb73c4508c1ce11cff05f187d4fd86e9e61bfc716876333d54b3f20e1fce45cb1c592bf46249cfb79a8d8e2dfc6d3e5b68e7039c202c1af99ff9bc0d613f6d39fc67ae82f076cafba61aa84d34d3f0c13b69b2de1eeba3bcf75fc798f2d22e13477f37f3e8052f86b9d7aeec6ee37b11f82847f72eeeeed06ff7884f369aa8034f7aa57a7f170193aa4a1f1ed33fcfdfca856f0fbdb296ca34f4cd84dbbdcbed91c94705fcff335b6a299f0d08d3713b69b0dfedcf0771a03528c428d85b0a50d4a46cac99368ded27cb7b488c46a999a908ef116248e8549346e6983e13b24c92953132c6d698316918245a646222f65212c5f279f9054bc5113a32e1c4c78480d4c4d0eba5e7fea3f61c9851a93b4ddbed8124ee75a77d7d8e215ec2b3c86fbbb87dd50a1c2f9d24f5377dc55389cfae304028ff1c50b4287db17625cb47f78192bd2c06b6f9fe150af666c1b66c784f3e98c6dc342025d34f8e098f0ef0cde1e5b517146385d7767c1f76d498bf91a09f7d8e2ca83b05f4a4e6b2b0f9ccb98f29c4bca72c2724a5342534a2c2196f251f771e521eb643debca838559750b2b0f2a8b719575238bbcf0ca4329981ff24aa387087e1962c916481efc32957239f611fc92fdd415583df825ebd94dc5524238259c104d8b8679bd42d82bfc5dc7d34dc5161f8efd1e85ba29b7c86a82b394585c042edef14f92b2d37f884f3f4db15eaf58cc3108c79f384497ff21929cfdb499b25e3579bac88e4f64fca9c98ed72b31570e23346c5b107365bd32de242dd782b12beb5549e39925cb5b95e4ca7ac5895d9a5e2b65173065d67a253edeab082bb6b3d72b51bfed484b52fdc0b474cbd94d96ccd965e02c2efdc421fe834b74e1a75ddf5dc6b8f34933ea3b1f43864b274116094ea0e44392b97c70d294ba0029f1e2573a4e5db8a5a375d64a3ac4ce6a4eb37622a91976028db980b46276b236613e0c4a742ee73aa256157953dc8a2965c7f5c93e39390fcb259b9fc72e82f8b4941c9c8edf95438990f7baa8b86f53b0ad03de5889b0f42dca924382865dcc4d0f4e97ac61ec86288dee417c72111716121757218e043acc16175769b6301d810f188d21ef5e32954840072c8ebdb70f755eecbcddc0bc2b9115abb888976338a47db0cf58ce58ce68ca68ca8865c4323e867e3dc3b2ce3a2cebd8b485b485b44a5a252d9c162ef26b5c67055b97068d6a7201fc229a296aec1298d982a62e438aa6fd0eb22b8b1c9d0117760225ba005c923368123b71b260569740bc39051675da046fd780833a01f1d9c5056b7005c4171780637036dcb8015b7081a7458e24087bc720ca8ee7db5b0148efe9c170a99b8bce16b094b550939e9825f560257552e25d178d062491421c29412a86e6d9a7448d946c7c8cad987791f009b6e2d9413f5fffb462cb9170771a4e97b1dc85b6b5c05c1fcf4849d9a2c7cc1a72f0aed491e8f45076e9bc46f35ac376f2dbfffe4faf3bd9df8a85831c62c18ac9ce4ec7627c50d91f83cc3a68f22b7850858fbed00faae8cbd783832ab954a1e8675a8c7321a51bbc606bc92f1b49da60d988dc869c8de047b02f5c45759c0d5f7665b9bbe9a0e4bcddb2deb262a9f59615b5d6e76c48dc441aa078d81e15d9d42de1fe0fd6c5719efbd3115b5c76b03b5dc60715f675dad5e31e6eeb38c1f041f778f4f343f760daf5d35427872f5e6c09c37e2fb23feff3783a9c43ec27f85feeefa6d3653f9e7b0a29d8bf3d69de388bb16a34ea37119142884a4de0181ce7a779ec773d0e2f08fdf1eafe6eeceb6584fb37106fe3b6849d2d04b6cff0a63feeb1d561b6e7d963eab0ef3039753ad7dd5cc1df668be5b61b90b03e3ed7dd5cf7d8e2b6198e1fc68f3e15f80c3ee98f571b7cd1ed613fced862fdcf878d3cfe083e878884877e9abb1b8e406c5f6c5f105ef7c79901ac57dbfd512f3bb83a1d77737f3a9ed1215240430a7a4736f34d17b50512ab52d31cbf987d8f148b50a31cc47dc8707af82705151cefefce72664709dbc0ee749cea785b6178fbfaf7d3b81fabd06f842de134d7737589b7af7fef8ff777bf5dba2aff61dfdffd76e96fbbcb0cf76fea7f2c6af9b85b0e8afb2c222c48563235927c47cd2f81c49e233566d6315425fb083dad948a266cb1ab64514e0e29d9d1d7e33e6af0121eba71d6f5bdf606381cf655c7d74fa7c6fdf1087f7ef042573877a3647b6649391b666b97012a73e2ffffa66df196651a87e40b7764cb065497b2881425b5e71dbf47e2188c1a91d487b7189298d74aa09157f19aa9b154ce112d460dfb3c16f795fc87ba7fe29dd4498f4e7d72b307bf2fed95befeed6b49777b6bcc6030b67178f79f5f86b70678ebf19beffee7c96ec45fbffe6b93ebaa26b33ee19befbe1672609cdad7dffde9eb7f3cb0b4a33e79933ff6df7ff9fceffffee7dbaffff235feff9d4b39a4ca6db3ca581d875bddd604fed07d0a7ff9e65bfcf9cbe7e7ebff768ae6be059f0298dd603044fef12bfcf9cbe7affff1fd97cf7fc97c95ff7cf9fcb7afbefdc7f788562838e0e377f96fef9ffef7f76f5e1fbfbc7c5f1fafe76050b2a0a412c6a073589458ce345e52d6941775431fce3145d530458f7c1b371fe30c94541552f4488478c204550365628560a038284a301e8beb47ea7f371813e220d8866c4a0629a912dc8a71d8611dd4c73a78eedbb0f918e6e006b55007cf450a279ca03aa804b742c0d1080ce2e7d7a797dfebe3f5b4311b92514aa844b7421c775047f5a18e9efb366e3ec639ba512dd6d17399e28927aa8e2ad1ad18743683c3e0c1a8445109250c09c7a220a11c69b884ac212fe8063e98430aaa410a1ef9366c3e86192aa12aa6e0910ce1c409a886f2826e184816960509864341092594100c4961183fbf3ebdc25f1faf8725182fa1a542a8640ca2598d5956437e3044c20b75a8de3c43180c55f4dedcbe1ac6087ab2fa1263c058300e041df3d0c173c89be7588741be18dd63540d0c3d8c84e22873b8ea4dedc2e50f155051ae73df1e47c63b4630f8516b8c803d5c94a8c21a5dd863a11885e119e64df5c070c3aba7979d502515016d50db706314c2388630f6c51b282dcfa96bbad2ff513fbf3ebda25e1fafa760909850534218b330620fe4c11e44c1d00e37aca105093ed0a0171ac803860e2e64430f28825e48b10eed9439dad903a3dc984bc55266080805c3c1102de3861351d18be5acc73344c15806dde6b9ab61901956d01674e6ad7ac9a0bbd645ba91cecc66b41b7450b530d65243d952f2ef488c610e373846c5718c3930eeb69fa590f5366af6f1c1a202727c814547360c2bc7c972239c7c3a3a9433169dac46737154e2a88151c6a23ea92ab8b4870ca7d210ceac22bc3e1ee5475f169dc7a082468a6c6fedfb36f8f963700994d022ece7d7a757b776c428157b7051682ecddb74441a3c40cb628cb1c8640d6e580379d9a0032e488d0ea81d596dfa127d5035fa6007844c74834278a715231099e563385173b79db15f181528aaa1a63bbad985bb8cc59d1cb85140fab0933ae5783bcb59fa51e96f1f833dee30f8d213f1e4bfb9c7db474204d4e8821a976fba27ec09b6d9c42a09655424bce8861c86a19761c882610a1e38c34815ac369e8fd79bad853d54c3e889a127dc605060e18671b9f7ac06350c9e1c78d2a51f71cae9c691e37f7e7d0af2d068e64c66709c671c67bb0855218dc8f336752c68a9461fc3a18a37bb600fdd914d831801e19824c8a04608ea77f37f7513889d87126ae8c21dc3201fca11433f54b3846aaa60f4613216306ee92ce4d213b950cabdd59338a6318e91b6c61129d68ee495265218c72ec6e105432e05a1c838be08d4700d53540624c6c1c519f852aa772d43c262eaf18021820290c34bc720a3926154be39037b9a294452e7c8a04bc4822e7832847486a052228544dcaa6f290c73e0c51cd0b1f386027148431c226128659953cbce760c0c8fc86616fb78299101ea61f0a02cd04717d3ef0ced5372b81c69dc334cda855efa208e392c53585fe0bb48a4c08c9cf2bc2d3ba147457943be6953040c7970210f6d3036a21677ac80475083aeb526339e2541b4fe4a3e0cc672e14d19e2e88b3856367db148fac27d471b39e8c3e1859e0ec3b4c73058b00f3a64a30a5498cdaee7c2b0eb56fe3437f6c2877148b11729ee809221e5c3a22c6ad8dd02831ab6ef16f249b328a130fa63780b851229d3f63b928a7a749cc206a5c0659256c2e083402c9a863ca6c18769a81944432ac4533ae2b8674b72d8f2be5bfd3d7eb8eb84536eb42edc2d1e35448f9b39fe6dd06ec6ad440077f8de09fde3f56646431ec0281c5117ea637ea07ccfc9843b03472d9571b9ad2586b2953032d71e46c378071dbc402cbde12d58ad9886437722a1450a691413be2e7194c738512e440dd33e0106c1e6ac0425a390c52eecb10bce4d9e50292ea92a509cbae53854fe26c1b22d7b7890f1703c84bdbd03e63eb88ff4d4c34650000f2c55071354882876a2de949ca9e1d8fbe4320bb2e3afca8f8a5232e701ac6c938dd864b28b905c5a79541cc604023419c319ce5cf632f148188bd6f1718065350fd8179f7ecb82d19d0b6e6fc5c135359f4b3fbb158df41af01d205c208bafc42983822964700f27c092300426e5239179e40a5e21076a0acc9227cb31768a8983a8a3d3b5851f619eb92b47b3125a1e7de89b12090b23b0cd25fa0b4480dab841f27b22a9c604f32cd2036d79989e8d25aba5a8c616732140937ecc147cad68a62761222d70be0cf49dcbea726b6326f678863d0362014643a3805e1d82ee496c5a6f4f5e3d4a56209aebf1f0cd3866187470f8a0e9865e3072f4432c981c13ec70bf14701c3c4ba6985121bec439e6e3f544266419dde196ec363f732082e12863cd9b319c572c0e7ff41846a14321b6343be2c31152dc50a678d44345712b29b42912b6b62ab4a062d251e5d616540455e95264259ae393036fdc6006c6614460005d48f226c4b0852adec50108eea3cd61345d22d5352c8766668624881078648a2ff05cf7630be3ede4203a4ae3764958b951175cc1d5d424d260c1f8bca6bb531fcb280b2a8d4040781d4bd163e0e6e4313477a05bee204ce9a527fa2be80f09edc1ad795da1cd8e11c30189602993c938055f9eb0c93034267ef5700ed9be99cd359912e682613190c31df2772522e5f089875e52aa3001a576c683cb53a531ba1de0fee863d0870b77264bbadc20926906d8eab972ca28f8a1840e94a0c101ce01535b87073d90c61a5450262c6366843c9471f54ed1dd10d9f77422a89864c58171385400c0de84837c927ef0a4a2e35c2d0f43b91ae98e3081c0b69c8024118d704d4c923bc39b7af0fd5494a6e5ca0b929ddfdd528341141b51c4da0bdd88a192ae374b098739d2f23966c79207eac0386db8f472d6bce80d2d214af0376b123efe5086aac914a7ca6d0ba1306068c11f13fdbbd7c7eb2d09905374bef376b514bb581ce0725a8b7a1b9b1bf181fe8bd827a2a76b10e8c461d067207d34e36d28e51365b38862754314077287ff9c5c6f832bd2fa0faf8fd71322a95e44f5093c46d66f83fbe6d348b31b7dab85540c4859a5fafb30dc895c548705bf03a3b7747f1bb5f3187328ae31797c5fb558d5cfb14224cfd911da42471e8970f6369e49c369671b360e9bd435e96f837778f1fc0e524d72d3308e176b57c5b49cd61ee3aacbc76701b9e245102c136f81d31ca662674a2cca9f730fdd71b940501cf2c135f1c9b0c8996828146515e40e73a6e5c3433fea54898a5d9d71eb2d161286a520d17f7efdf6e9f58f7f7ff5b7bf7cf3faf8e5b7df00', '1.1', '{}', NULL, NULL);
INSERT INTO public.items VALUES ('ln-payant', '{"id": "ln-payant", "body": "Combien de licornes ?\n@réponse nombre : 4217\n@étape Il y a $4217$ licornes.", "type": "exercise", "title": "Réservé", "skills": [], "isPremium": true}', '{"id": "ln-payant", "body": "Combien de licornes ?\n@réponse nombre : 4217\n@étape Il y a $4217$ licornes.", "type": "exercise", "title": "Réservé", "skills": [], "isPremium": true}', 1, NULL, 'NA6VPkMBC6vvXxJhyo3zY_Hfr3aZpK6Qe3YB6bZ58qs', 1, NULL, 'ln', 2, 2, '\x1b240600c4af96958fe88bc4f514692acbb48c43620ad18d01a3de3eddc4f59a31777e10ff54847e0d9dcb6fa32418801648a50da41a7436c1818cea9b32ed899ef8c1f4d5ce180c0bff2724cd5c95be4a09a3b7c9f2f0554e8fb2c8feccd7e3e7e3f34d8adc3ebf6eb2c8d5779522b7d36ddf6491bffefbf7ba5d3efcf7af144930ff1b64d122a7eb9f97ede9f4fe4996dbe5fd56e4faeeb4ef57591e0e45d6b7c7d7db76f9e351169122d7dbf156f200753c739afd7abc1c53b0d7a4c85b73b72e0ff2fbcbd3dfa7ed198f1bf6d3fa7279deaeffffdfcf72b81f8a70a469b04275c8f255de9d9e1f65814f3f4a9137a76d7f24fbcdf5755b65f92a6f5e2e4fb248ac45293b4bc5a09e2745b64fafdb7adb1e6591ead6e55ee4e974bd1ddf6ddcb2f7c3bdc8dbd3f38d696bd7dbf67a95e58157f18f1d9f718414018a6f5e2e4feff7a39495b57c95b706289dd85cf45db2b8aa16395e57b044ebbdc8e3f6fad7e9459e8e977777384fa24a898cc2d6fba13c48b8941ebdb0b5f6adc9a498b739babb149b3d0b9bd683c081ebebb6ad6fe95bf7224158f19d1cee874391cbfbbf2fa7558e3ffea1c83ffbe7d7b75759be4a982cb2b21aaad3d4d08236142d7645cc351d8a991c301ff4ba2b52dbaab0c18a505a209213c9a818ec15636724148a98ab271d7d3260cd191801854587c19a2376654c4642575683b235067be5e060d282d669c1c85d995957a5573a43e983a15fa448b82cb2320dca5961831686ac8c8e68cc863e980de6138aa8f0444e64434e844291496fc864362823e895d9988dd9185026941d069bac132d381de68dd3311c0af3816e301fb0ec50b4cea8b0983475b8e54e1b036ebed202963487559aa3c61edda0f0491bca08e8ca81345a6228dd302613c948744e45df69ad43313b67ae6db05558565a046c046d34b83212a1ec8a509a26946683d369b3d1cd69b37d912251659195134aeb487ac0eace50476d158a68f06681ad0c770030ae43c3099d39d1777a76304192a333d01cd14144877c6e0494e974e664676f90c196188e39a0d8c7acd6af3956a5293badd395d69f9803e6d654a4d17dc029a0bfa773c294ee3065d59d5e1dbab24d284d072bcdbcf78660b0d194833677864119156e8e08e86aeaabb3064783574e433010958919ccdd6683ed68b0d495c300ee7083c79c6bd1ab549db0861ca81339f03f833a69137532c7ae4c5b95960eaff4e6e8c6f0f945ee454e4fc77fb6ab2c5fef77', '1.1', '{}', NULL, NULL);
INSERT INTO public.items VALUES ('ln-double', '{"id": "ln-double", "body": "@tirer k dans 101..999\nCalculer le double de $ {{k}} $.\n@réponse nombre : {{2*k}}\n@indice Multiplie par deux.\n@étape On trouve $ {{2*k}} $.", "type": "drill", "title": "Doubler", "skills": [], "isPremium": false}', '{"id": "ln-double", "body": "@tirer k dans 101..999\nCalculer le double de $ {{k}} $.\n@réponse nombre : {{2*k}}\n@indice Multiplie par deux.\n@étape On trouve $ {{2*k}} $.", "type": "drill", "title": "Doubler", "skills": [], "isPremium": false}', 1, NULL, 'puWWnPlvkX72sEdJosKoQSilymIz1lFcwzzD7AOyeCk', 1, NULL, 'ln', 3, 3, '\x1b2c0100c4caa9217ab36314db692c42f95a7877b94f343e17b56f1a411082031b702218d8a0b0be2fc3c6d879228d5344c485d130d44b846ea12043d98ea1164601ff3731145aab4550c06b2f0c8573461605b6e50750cb02da3d5bee75e8a1be2a715cc0755ac441bdbc1568f6d5e4d9deb4504081ae420b0a5baf2d5beaa8ad0647abe56a3edf6c36afc359254d10b6244c99fea965ca28c62e25cae6afc3d61e0fd33838a661ec6bcba428c6f5ac4be975d8eaa1d50dd34310af27d14c5365a9e5f03b7f1db6c783af26a6a781bc1dc337534631ae67720be9adc04efea6bd838aa980eeab1d3ba89812', '1.1', '{}', NULL, NULL);
INSERT INTO public.items VALUES ('suites-cours', '{"id": "suites-cours", "body": "Un brouillon.", "type": "lesson", "title": "Leçon", "skills": [], "isPremium": false}', '{"id": "suites-cours", "body": "On pose $u_n = 2^n$.", "type": "lesson", "title": "Leçon", "skills": [], "isPremium": false}', 3, NULL, NULL, NULL, NULL, 'suites', 1, NULL, '\x1bb00700c4322b4bcb0d94dd216464566655b5a5f7f3a96fd49cdb1d5cf30187773f3d5b9063dfffdccc39e531714d2aca3eb64423cbc7d431b1174df0ec04f86caef9696bf58a48414ee089493fb45f18fdbded0f3fb4db63dbdbfdabdbfbf5cecd6cb7b6adbd7ff77a6d7b3baff7fbcb73dbdafbedfdbcb6bdfdf9fad3ff984479f993da6e5bbbddfffe767dba7df5d4f62f2ee7fdbab5fb97b7f3bcb7fde19f5b3b3e5f5edfaf6f7f786c7b6b5bfbefcbe3778a7125ceebe5ed527c3dd6b6b6cb5cf5fed0fef68cd797fb156deb1dfde2e5ede9abf3d2b6376bffa195e4472d214ab667b53dbadbd62ef743dac1356a6b8fd7d7f7cf6d57cead3d5ddebebcb7fde1a1fd81fa752f6f5bf6d8a8deffb97dd89abffcf9b0d1b63573cbf8e7f6d0e2d76d73cbdc1835989f7bdbbcd23656d5e0d323bc36f6b27ffef3e39f5bbbbf5eafc7e7b6b7af707b7ebc1d573ce3a7ff7fba9c57385ebfbaddef97e7e38ae7f6f1b1b59fb57f7e9c7f509fceef5e3fdfdbfe430b6f7b3b9882717568522164670c44310b63320bf2054374782217b2900b613064d20b99cc823182de99c52c6631604c1807042df6850a2e87bcb81cd361904f0c413ea11c30d460742816650e579ed49c70f941059494439d72f4386308065fd43446c00e4ea4a8c434ba301713c9480c2ec338a91a30acc195474d5687b25311d00c6a16dc1889300e43186509a334b99c5a459753abbe6f5bfb03f5eb5edef676181793ea54519d0b46750c6ac0c584166588490de4a0025d0ca19c1928a7268c3ea84e1fec0ea306065370a34ca70fcaea588c82064bf0e0f2b3e8e3700e04e5082a6174a3c43046308cee304641ceee88717274f8aa83423021a302ee54c18b99c8c995c8c99830e6a01773700c18bba049d94006b516248641832968b002c6344672266772267bc2380d9e942546520bb1e80b55f48569302c24d4a1823a14302859d0a21b3c380d99941b56516e5087c105195cf005c3a86e51d44025634226e68006d9c56dc23006fa84dc21cfe3a51e304ca71ba46409eae842ef2861194aa805c3324e415654a62be0813a6a6f073590c56e989db5305d82e358e18d06a30c9d5e50b04ff8e418e84ef924f5ec001104c7e0bc60178c63c4eaae56c86431c410335983998c056326a258899a1cf0f03db6b4ee27180a011924c8103024854947b0909450d4e4b2b2c317a7d0a7d12060d01280e7804d8b019f9490e36437a8ec6040c661188788f4ac8e09173ce0c8763378e7802fba207624ddd576f053c90ab838754caa62b29b23927dc18d1ee8c5e818548a771822a16ab0170c3e9240bed8132a31a140c31e88486776a1ecd13d0443163531821950a72fb89607759faec662a78c72cae830ca311212ea069be2d76d6f274b13765005a3774c7a8763a72526066e87c7d995d584bd9d13dee9211752a20799097e3268ce1b11addfb78faddd9e2e9faef7b6fff0f101', '1.1', '{}', NULL, NULL);

INSERT INTO public.kysely_migration VALUES ('001-accounts', '2027-01-10T03:02:18.499Z');
INSERT INTO public.kysely_migration VALUES ('002-catalogue', '2027-01-10T03:02:18.524Z');
INSERT INTO public.kysely_migration VALUES ('003-sync', '2027-01-10T03:02:18.619Z');
INSERT INTO public.kysely_migration VALUES ('004-billing', '2027-01-10T03:02:18.636Z');
INSERT INTO public.kysely_migration VALUES ('005-tutor', '2027-01-10T03:02:18.659Z');
INSERT INTO public.kysely_migration VALUES ('006-reports', '2027-01-10T03:02:18.670Z');
INSERT INTO public.kysely_migration VALUES ('007-authoring', '2027-01-10T03:02:18.678Z');

INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);

INSERT INTO public.reports OVERRIDING SYSTEM VALUE VALUES ('3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b', 1, 'suites-cours', NULL, NULL, 'other', 'Il manque un mot.', '2027-01-15');

INSERT INTO public.sessions VALUES ('4rdIl-2qf1G4InD1Bcc4qvnJKGh_PoekBb5mOyZ5qjw', '974494c3-5cc5-4909-a4eb-cd1a1710cd11', '2027-07-14 10:00:00+00');
INSERT INTO public.sessions VALUES ('EN-TM9wpiPNEuBl59uTxwJV-a0Iie6R2YPQQVPtc17Y', '9db41269-bffa-4871-aa28-d144ff1332b2', '2027-07-14 10:00:00+00');

INSERT INTO public.subscriptions VALUES ('apple', '{"plan":"monthly","inTrial":false,"billingId":"ab0a17ee-c92d-45e3-a512-8c1ef1652314"}', '974494c3-5cc5-4909-a4eb-cd1a1710cd11', 'monthly', 'active', false, true, '2027-02-14 10:00:00+00', true, false, 1, '2027-01-15 10:00:00+00', '2027-01-16 10:00:00+00');

INSERT INTO public.sync_epoch VALUES ('1d2674a3-03d5-439a-948b-58f7c190e328');

INSERT INTO public.sync_heads VALUES ('974494c3-5cc5-4909-a4eb-cd1a1710cd11', 1, 1, '{}');

INSERT INTO public.throttles VALUES ('gY0M4cxC4owoLd8_cLjTVLgwAxl8X-9nEx4P6gOjazA', 1, '2027-01-16 10:00:00+00');
INSERT INTO public.throttles VALUES ('5ZRgZ-dqRo4CA3LLgA3bzq61P16yybWpJmBF6Mljv-c', 2, '2027-01-15 11:00:00+00');
INSERT INTO public.throttles VALUES ('DIbcdtbDwK6_TSBiE1eAsVX6T5dUiyvN_SsrtR2yXu4', 2, '2027-01-15 11:00:00+00');
INSERT INTO public.throttles VALUES ('JeK2jR6xWX6DnOFmqoRtwojIhqhUJdWN5-cyN7lORgk', 2, '2027-01-16 10:00:00+00');
INSERT INTO public.throttles VALUES ('R8XQt4bmQ0TjOx4r-rsodu_l_UAH-l9RtgzzusizP-M', 1, '2027-01-15 10:15:00+00');
INSERT INTO public.throttles VALUES ('7CHKVKJFdHNzB8eeqgNVnaoac0p_uU69GqzKfmg7OLM', 1, '2027-01-15 10:15:00+00');
INSERT INTO public.throttles VALUES ('jADCxaqYzfmqkZZmaUvegyAr7KinMfbtmEZ0OZ0RkrU', 1, '2027-01-15 11:00:00+00');
INSERT INTO public.throttles VALUES ('mlIw0UXZuwQ0Ea7sVGOSiMLugoC7qRkn4zFKWoxR3o8', 1, '2027-01-15 10:10:00+00');
INSERT INTO public.throttles VALUES ('KqT6cBQemArmkY0AzfomsmCZ89ntom1Y1LNWL7lE9jQ', 0, '2027-01-15 10:05:00+00');
INSERT INTO public.throttles VALUES ('lopXmukR6Oc35i9cF6gmPE-XF-zQWXVTM4NXAj2vUhk', 1, '2027-01-15 11:00:00+00');

INSERT INTO public.users VALUES ('974494c3-5cc5-4909-a4eb-cd1a1710cd11', 'lea@example.com', '$argon2id$v=19$m=19456,t=2,p=1$HUujx6A6kWTdkD1SAzjwLQ$lItWUDJVr4fJYgRWDewCvWQzY9l1/KLhLmA167lKzOU', false, '2027-01-15 10:00:00+00');
INSERT INTO public.users VALUES ('9db41269-bffa-4871-aa28-d144ff1332b2', 'prof@example.com', '$argon2id$v=19$m=19456,t=2,p=1$eElk4EAagqIl9tlTxBeE8g$jkEDkNKaLIpeASullWoE2+S7esgmNauaeD1kYCPOMto', true, '2027-01-15 10:00:00+00');

SELECT pg_catalog.setval('public.ai_requests_rank_seq', 1, true);

SELECT pg_catalog.setval('public.item_history_id_seq', 4, true);

SELECT pg_catalog.setval('public.reports_rank_seq', 1, true);

SELECT pg_catalog.setval('public.subscription_look_ups', 1, true);

ALTER TABLE ONLY public.study_records
    ADD CONSTRAINT study_records_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.active_days
    ADD CONSTRAINT active_days_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.ai_consents
    ADD CONSTRAINT ai_consents_pkey PRIMARY KEY (user_id);

ALTER TABLE ONLY public.ai_requests
    ADD CONSTRAINT ai_requests_pkey PRIMARY KEY (user_id, id);

ALTER TABLE ONLY public.ai_usage
    ADD CONSTRAINT ai_usage_pkey PRIMARY KEY (user_id, day);

ALTER TABLE ONLY public.billing_accounts
    ADD CONSTRAINT billing_accounts_billing_id_key UNIQUE (billing_id);

ALTER TABLE ONLY public.billing_accounts
    ADD CONSTRAINT billing_accounts_pkey PRIMARY KEY (user_id);

ALTER TABLE ONLY public.card_states
    ADD CONSTRAINT card_states_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.chapters
    ADD CONSTRAINT chapters_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_pkey PRIMARY KEY (email_hash, purpose);

ALTER TABLE ONLY public.exam_attempts
    ADD CONSTRAINT exam_attempts_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.images
    ADD CONSTRAINT images_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.item_history
    ADD CONSTRAINT item_history_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.item_progress
    ADD CONSTRAINT item_progress_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);

ALTER TABLE ONLY public.macros
    ADD CONSTRAINT macros_pkey PRIMARY KEY (name);

ALTER TABLE ONLY public.planned_tests
    ADD CONSTRAINT planned_tests_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.profile_settings
    ADD CONSTRAINT profile_settings_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.quiz_attempts
    ADD CONSTRAINT quiz_attempts_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id_hash);

ALTER TABLE ONLY public.skill_evidence
    ADD CONSTRAINT skill_evidence_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_pkey PRIMARY KEY (store, reference);

ALTER TABLE ONLY public.sync_epoch
    ADD CONSTRAINT sync_epoch_pkey PRIMARY KEY (epoch);

ALTER TABLE ONLY public.sync_heads
    ADD CONSTRAINT sync_heads_pkey PRIMARY KEY (user_id);

ALTER TABLE ONLY public.throttles
    ADD CONSTRAINT throttles_pkey PRIMARY KEY (key_hash);

ALTER TABLE ONLY public.ticked_chapters
    ADD CONSTRAINT ticked_chapters_pkey PRIMARY KEY (user_id, key, entity);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);

CREATE INDEX study_records_user_id_sequence_idx ON ONLY public.study_records USING btree (user_id, sequence);

CREATE INDEX active_days_user_id_sequence_idx ON public.active_days USING btree (user_id, sequence);

CREATE INDEX ai_requests_expires_at_idx ON public.ai_requests USING btree (expires_at);

CREATE INDEX card_states_user_id_sequence_idx ON public.card_states USING btree (user_id, sequence);

CREATE INDEX exam_attempts_user_id_sequence_idx ON public.exam_attempts USING btree (user_id, sequence);

CREATE INDEX item_history_item_id_id_idx ON public.item_history USING btree (item_id, id);

CREATE INDEX item_progress_user_id_sequence_idx ON public.item_progress USING btree (user_id, sequence);

CREATE INDEX items_chapter_id_position_idx ON public.items USING btree (chapter_id, "position");

CREATE INDEX planned_tests_user_id_sequence_idx ON public.planned_tests USING btree (user_id, sequence);

CREATE INDEX profile_settings_user_id_sequence_idx ON public.profile_settings USING btree (user_id, sequence);

CREATE INDEX quiz_attempts_user_id_sequence_idx ON public.quiz_attempts USING btree (user_id, sequence);

CREATE INDEX reminders_user_id_sequence_idx ON public.reminders USING btree (user_id, sequence);

CREATE INDEX reports_item_id_idx ON public.reports USING btree (item_id);

CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);

CREATE INDEX skill_evidence_user_id_sequence_idx ON public.skill_evidence USING btree (user_id, sequence);

CREATE INDEX subscriptions_user_id_idx ON public.subscriptions USING btree (user_id);

CREATE INDEX ticked_chapters_user_id_sequence_idx ON public.ticked_chapters USING btree (user_id, sequence);

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.active_days_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.active_days_user_id_sequence_idx;

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.card_states_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.card_states_user_id_sequence_idx;

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.exam_attempts_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.exam_attempts_user_id_sequence_idx;

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.item_progress_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.item_progress_user_id_sequence_idx;

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.planned_tests_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.planned_tests_user_id_sequence_idx;

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.profile_settings_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.profile_settings_user_id_sequence_idx;

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.quiz_attempts_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.quiz_attempts_user_id_sequence_idx;

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.reminders_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.reminders_user_id_sequence_idx;

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.skill_evidence_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.skill_evidence_user_id_sequence_idx;

ALTER INDEX public.study_records_pkey ATTACH PARTITION public.ticked_chapters_pkey;

ALTER INDEX public.study_records_user_id_sequence_idx ATTACH PARTITION public.ticked_chapters_user_id_sequence_idx;

ALTER TABLE ONLY public.ai_consents
    ADD CONSTRAINT ai_consents_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.ai_requests
    ADD CONSTRAINT ai_requests_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.ai_usage
    ADD CONSTRAINT ai_usage_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.billing_accounts
    ADD CONSTRAINT billing_accounts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.item_history
    ADD CONSTRAINT item_history_item_id_fkey FOREIGN KEY (item_id) REFERENCES public.items(id);

ALTER TABLE ONLY public.items
    ADD CONSTRAINT items_chapter_id_fkey FOREIGN KEY (chapter_id) REFERENCES public.chapters(id);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_item_id_fkey FOREIGN KEY (item_id) REFERENCES public.items(id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE public.study_records
    ADD CONSTRAINT study_records_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.sync_heads
    ADD CONSTRAINT sync_heads_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
