package app.gpacalculatorplanner.widget;

import com.sun.source.util.JavacTask;
import java.io.File;
import java.time.Instant;
import java.util.TimeZone;
import javax.tools.DiagnosticCollector;
import javax.tools.JavaCompiler;
import javax.tools.JavaFileObject;
import javax.tools.ToolProvider;

/** "next NOW ZONE FILE" prints the next wake; "parse FILE" prints a file's syntax errors. */
public class Probe {
    public static void main(String[] args) throws Exception {
        if (args[0].equals("next")) {
            long now = Instant.parse(args[1]).toEpochMilli();
            System.out.print(Instant.ofEpochMilli(NextWake.after(now, TimeZone.getTimeZone(args[2]), new File(args[3]))));
            return;
        }
        JavaCompiler compiler = ToolProvider.getSystemJavaCompiler();
        DiagnosticCollector<JavaFileObject> errors = new DiagnosticCollector<>();
        Iterable<? extends JavaFileObject> files = compiler.getStandardFileManager(null, null, null).getJavaFileObjects(args[1]);
        ((JavacTask) compiler.getTask(null, null, errors, null, null, files)).parse();
        System.out.print(errors.getDiagnostics());
    }
}
