"""Runs an item's listings and claims in one namespace, and reports as JSON."""

import contextlib
import io
import json
import random
import sys
import traceback

namespace = {}
sys.stdin = io.StringIO()


def reset(_):
    namespace.clear()
    namespace["__name__"] = "__main__"
    random.seed(0)
    return ""


def execute(code):
    with contextlib.redirect_stdout(io.StringIO()) as printed:
        exec(compile(code, "<listing>", "exec"), namespace)
    namespace["sortie"] = printed.getvalue().strip()
    return printed.getvalue()


def notation(value):
    """A value as a student would type it."""
    if isinstance(value, (list, tuple, range)):
        return "(" + " ; ".join(map(notation, value)) + ")"
    if isinstance(value, float):
        return repr(value).replace("e", "*10^")
    return str(value)


def evaluate(expression):
    with contextlib.redirect_stdout(io.StringIO()):
        return notation(eval(expression, namespace))


def perform(action, source):
    try:
        return json.dumps({"text": globals()[action](source)})
    except BaseException as error:
        return json.dumps({"error": traceback.format_exception_only(error)[-1].strip()})


perform
