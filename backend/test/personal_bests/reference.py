from fractions import Fraction


def compute_exact_value(entry):
    """The specification's formula in exact arithmetic, independent of the server's integer scores. 0 means no value."""
    if entry.get("reps") is None:
        return Fraction(entry.get("seconds") or entry["meters"])
    return Fraction(str(entry["weightKg"])) * (1 + Fraction(entry["reps"], 30)) if entry["reps"] <= 12 else 0
